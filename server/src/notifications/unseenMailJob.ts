import {runTransaction, type Context} from '../platform/context';
import {defineJob, defineScheduledJob} from '../platform/jobs/jobs';
import {deliverReminderMail, translateMail} from './reminderMail';
import {renderNotification} from './render';
import * as queries from './unseenMailQueries';

interface UnseenMail {
  /** One user's notifications that open the same screen. */
  notificationIds: number[];
}

const sendUnseenMailJob = defineJob<UnseenMail>('send_unseen_mail');

function enqueueUnseenMails(context: Context): Promise<void> {
  return runTransaction(context, async transaction => {
    const mails = await queries.claimDueNotifications(transaction.database, context.clock.now());
    for (const mail of mails) {
      await sendUnseenMailJob.enqueue(transaction, mail);
    }
  });
}

async function sendUnseenMail(context: Context, {notificationIds}: UnseenMail): Promise<void> {
  const notifications = await queries.selectUnseenNotifications(context.database, notificationIds);
  const [first] = notifications;
  if (!first) {
    return;
  }
  const {email, language, isMessage} = first;
  const {title, path} = renderNotification(first, language);
  await deliverReminderMail(context, path, {
    to: email,
    language,
    subject: translateMail(language, isMessage ? 'urgentSubject' : 'offerSubject', {order: title}),
    paragraphs: notifications.map(notification => renderNotification(notification, language).body),
  });
}

/** Push cannot wake a closed app, so new offers and urgent messages that stay unseen are mailed. */
export const unseenMailJobHandlers = [
  defineScheduledJob('enqueue_unseen_mails', '* * * * *', enqueueUnseenMails),
  sendUnseenMailJob.createHandler(sendUnseenMail),
];
