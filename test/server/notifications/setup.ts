import {randomUUID} from 'node:crypto';
import {chatRoutes} from '@seamlane/contract/chat';
import {notificationRoutes} from '@seamlane/contract/notifications';
import {createOwner, createStaff} from '../../../dev/support/accounts';
import {createAcceptedThread} from '../../support/orders';

/** Creates an accepted order whose owner has no unread notification. */
export async function setUpThread(server, ownerOptions = {}) {
  const [staff, owner] = await Promise.all([
    createStaff(server),
    createOwner(server, ownerOptions),
  ]);
  const {threadId, reference} = await createAcceptedThread(staff, owner);
  const params = {threadId};
  await owner.call(notificationRoutes.readNotifications, {body: {}});
  return {
    staff,
    owner,
    threadId,
    reference,
    sendMessage: (body, fields = {}) =>
      staff.call(chatRoutes.sendOfficeMessage, {
        params,
        body: {clientId: randomUUID(), body, ...fields},
      }),
    readThrough: ({seq}) => owner.call(chatRoutes.markThreadRead, {params, body: {seq}}),
  };
}

export function disableToggle(user, toggle) {
  return user.call(notificationRoutes.setNotificationToggle, {body: {toggle, isEnabled: false}});
}
