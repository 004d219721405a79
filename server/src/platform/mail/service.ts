import type {Context} from '../context';
import {defineJob} from '../jobs/jobs';
import {renderMail, type Mail} from './render';

interface SmtpError {
  command?: string;
  response?: string;
}

const sendMailJob = defineJob<Mail>('send_mail');

/** Matches the addressing status 5.1.1. Other 5xx replies, such as a denied relay, can be repaired. */
function isUnknownRecipient({command, response = ''}: SmtpError): boolean {
  return command === 'RCPT TO' && /^5\d\d[ -]5\.1\.1\b/.test(response);
}

/** Sends `mail` at once. Call it only from a job, which supplies the retries. */
export async function deliverMail(context: Context, mail: Mail): Promise<void> {
  try {
    await context.mailer.send(renderMail(mail));
  } catch (error) {
    if (!isUnknownRecipient(error as SmtpError)) {
      throw error;
    }
    context.logger.warn({err: error}, 'Mail recipient rejected');
  }
}

/** Queues `mail`. Its content is stored in the job until it is sent, so it must hold no secret. */
export function enqueueMail(context: Context, mail: Mail): Promise<void> {
  return sendMailJob.enqueue(context, mail);
}

export const mailJobHandler = sendMailJob.createHandler(deliverMail);
