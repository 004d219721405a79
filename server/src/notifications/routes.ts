import {notificationRoutes} from '@seamlane/contract/notifications';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {defineScheduledJob} from '../platform/jobs/jobs';
import {digestJobHandlers} from './digestJob';
import {selectUnreadSummary, upsertDevice, upsertToggle} from './queries';
import {deleteOldNotifications, getSettings, listNotifications, readNotifications} from './service';
import {unseenMailJobHandlers} from './unseenMailJob';

export const notificationArea: Area = {
  endpoints: [
    defineEndpoint(notificationRoutes.listNotifications, (context, {actor, query}) =>
      listNotifications(context, actor.userId, query),
    ),
    defineEndpoint(notificationRoutes.getUnreadNotifications, ({database}, {actor}) =>
      selectUnreadSummary(database, actor.userId),
    ),
    defineEndpoint(notificationRoutes.readNotifications, (context, {actor, body}) =>
      readNotifications(context, actor.userId, body.path),
    ),
    defineEndpoint(notificationRoutes.getNotificationSettings, (context, {actor}) =>
      getSettings(context, actor.userId),
    ),
    defineEndpoint(notificationRoutes.setNotificationToggle, async ({database}, {actor, body}) => {
      await upsertToggle(database, actor.userId, body);
    }),
    defineEndpoint(notificationRoutes.registerDevice, async ({database}, {actor, body}) => {
      await upsertDevice(database, {sessionId: actor.sessionId, userId: actor.userId, ...body});
    }),
  ],
  jobHandlers: [
    ...digestJobHandlers,
    ...unseenMailJobHandlers,
    defineScheduledJob('delete_old_notifications', '40 * * * *', deleteOldNotifications),
  ],
};
