import {buildAppPath, type Language} from '@seamlane/contract';
import {formatOrderHeading} from '@seamlane/contract/notifications';
import {subHours} from 'date-fns';
import {compact} from 'es-toolkit';
import {runTransaction, type Context} from '../platform/context';
import {defineJob, defineScheduledJob} from '../platform/jobs/jobs';
import {translateLabel} from '../platform/translator';
import * as queries from './digestQueries';
import {deliverReminderMail, translateMail} from './reminderMail';

const UNREAD_HOURS = 2;
/** Covers a message that must wait for the next day's digest, and a day without a worker. */
const LOOKBACK_HOURS = 72;
const MAX_QUOTED_MESSAGES = 5;

const sendDigestJob = defineJob<queries.DigestKey>('send_digest');

function enqueueDigests(context: Context): Promise<void> {
  const now = context.clock.now();
  const window = {start: subHours(now, LOOKBACK_HOURS), end: subHours(now, UNREAD_HOURS)};
  return runTransaction(context, async transaction => {
    for (const key of await queries.insertDueDigests(transaction.database, window, now)) {
      await sendDigestJob.enqueue(transaction, key);
    }
  });
}

function quoteMessage({kind, body, senderName}: queries.UnreadMessage, language: Language): string {
  const hasLabel = kind === 'photo' || kind === 'file' || kind === 'price_request';
  const text = compact([hasLabel && translateMail(language, kind), body]).join(' ');
  return `${senderName ?? translateLabel(language, 'role.staff')}: ${text}`;
}

async function sendDigest(context: Context, key: queries.DigestKey): Promise<void> {
  const {database, clock} = context;
  const {threadId} = key;
  const digest = await queries.selectPendingDigest(database, key);
  if (!digest) {
    // This frees the day's digest for a later message.
    await queries.deleteUnsentDigest(database, key);
    return;
  }

  const {email, language, readSeq} = digest;
  const {messages, unreadCount, lastSeq} = await queries.selectUnreadMessages(database, {
    threadId,
    readSeq,
    limit: MAX_QUOTED_MESSAGES,
  });
  await deliverReminderMail(context, buildAppPath('OrderDetail', {threadId, tab: 'chat'}), {
    to: email,
    language,
    subject: translateMail(language, 'digestSubject', {
      count: unreadCount,
      order: formatOrderHeading(digest.reference, digest.title),
    }),
    paragraphs: compact([
      ...messages.map(message => quoteMessage(message, language)),
      unreadCount > messages.length && translateMail(language, 'earlierMessages'),
    ]),
  });
  await queries.updateDigestSent(database, key, lastSeq, clock.now());
}

export const digestJobHandlers = [
  defineScheduledJob('enqueue_digests', '*/5 * * * *', enqueueDigests),
  sendDigestJob.createHandler(sendDigest),
];
