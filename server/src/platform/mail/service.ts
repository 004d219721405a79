import type {Context} from '../context';
import {defineJob} from '../jobs/jobs';
import {renderMail, type Mail} from './render';

const sendMailJob = defineJob<Mail>('send_mail');

/** Sends `mail` at once. Call it only from a job, which supplies the retries. */
export function deliverMail(context: Context, mail: Mail): Promise<void> {
  return context.mailer.send(renderMail(mail));
}

/** Queues `mail`. Its content is stored in the job until it is sent, so it must hold no secret. */
export function enqueueMail(context: Context, mail: Mail): Promise<void> {
  return sendMailJob.enqueue(context, mail);
}

export const mailJobHandler = sendMailJob.createHandler(deliverMail);
