import {
  buildAppPath,
  PERMISSIONS,
  sharedTexts,
  type NotificationCode,
  type Permission,
  type TextValues,
} from '@seamlane/contract';
import {addMinutes} from 'date-fns';
import type {Context} from '../platform/context';
import * as queries from './notifyQueries';
import {renderNotification} from './render';

const UNSEEN_MAIL_DELAY_MINUTES = 5;
const MAX_PREVIEW_LENGTH = 120;

interface ThreadNotification {
  code: NotificationCode;
  /** The order's `reference` and `title` are added to these. */
  values?: TextValues;
  destination: 'offer' | 'chat' | 'steps' | 'tech-pack';
  /** Limits the recipients to these viewers. */
  userIds?: string[];
  /** Mails the notification to each recipient who has not seen it after five minutes. */
  mailIfUnseen?: boolean;
  /** The chat message whose read mark also reads this notification. */
  messageSeq?: number;
}

interface BusinessNotification {
  code: NotificationCode;
  values?: TextValues;
  /** A path from `buildAppPath`. */
  path: string;
  /** Limits the recipients to the members who hold it. */
  permission?: Permission;
}

async function publishNotifications(context: Context, inserted: queries.InsertedNotification[]) {
  context.realtime.emit({userIds: inserted.map(row => row.userId)}, 'notifications.updated', {});
  const pushes = inserted
    .filter(row => row.pushTokens.length > 0)
    .map(({userId, pushTokens, language, ...content}) => ({
      userId,
      pushTokens,
      message: renderNotification(content, language),
    }));
  await context.pushSender.send(context, pushes);
}

function buildThreadPath(threadId: string, destination: ThreadNotification['destination']) {
  return destination === 'offer'
    ? buildAppPath('OfferDetail', {threadId})
    : buildAppPath('OrderDetail', {threadId, tab: destination});
}

/** Notifies the supplier users who can read each thread and have the code's topic switched on. */
export async function notifyThreads(
  transaction: Context,
  threadIds: string[],
  {code, values = {}, destination, userIds, mailIfUnseen, messageSeq}: ThreadNotification,
): Promise<void> {
  const now = transaction.clock.now();
  const inserted = await queries.insertThreadNotifications(
    transaction.database,
    threadIds.map(threadId => ({threadId, path: buildThreadPath(threadId, destination)})),
    {
      code,
      topic: sharedTexts.notifications[code].topic,
      values,
      now,
      userIds,
      messageSeq,
      mailDueAt: mailIfUnseen ? addMinutes(now, UNSEEN_MAIL_DELAY_MINUTES) : undefined,
    },
  );
  await publishNotifications(transaction, inserted);
}

/** Notifies the active members of a business who have the code's topic switched on. */
export async function notifyBusiness(
  transaction: Context,
  businessId: string,
  {code, values = {}, path, permission = 'account.manage'}: BusinessNotification,
): Promise<void> {
  const inserted = await queries.insertBusinessNotifications(
    transaction.database,
    {businessId, roles: PERMISSIONS[permission], path},
    {code, topic: sharedTexts.notifications[code].topic, values, now: transaction.clock.now()},
  );
  await publishNotifications(transaction, inserted);
}

/** Truncates by code point, because `jsonb` rejects half of a surrogate pair. */
function buildPreview(body: string): string {
  const characters = [...body];
  return characters.length > MAX_PREVIEW_LENGTH
    ? `${characters.slice(0, MAX_PREVIEW_LENGTH).join('')}…`
    : body;
}

/** Announces a head-office chat message. It replaces the thread's earlier message notifications. */
export async function notifyMessage(
  transaction: Context,
  message: {threadId: string; seq: number; senderName: string; body: string; urgent: boolean},
): Promise<void> {
  const ordinaryCode = message.body === '' ? 'attachment_received' : 'message_received';
  await queries.deleteSupersededMessageNotifications(transaction.database, message.threadId);
  await notifyThreads(transaction, [message.threadId], {
    code: message.urgent ? 'urgent_message_received' : ordinaryCode,
    values: {name: message.senderName, preview: buildPreview(message.body)},
    destination: 'chat',
    mailIfUnseen: message.urgent,
    messageSeq: message.seq,
  });
}

/** Marks as read the notifications of the messages that a supplier user's read mark covers. */
export async function readMessageNotifications(
  {database, clock, realtime}: Context,
  readMark: {userId: string; threadId: string; seq: number},
): Promise<void> {
  const rowCount = await queries.updateMessageNotificationsRead(database, readMark, clock.now());
  if (rowCount > 0) {
    realtime.emit({userIds: [readMark.userId]}, 'notifications.updated', {});
  }
}
