import {createTransport} from 'nodemailer';
import type {Settings} from '../settings';

export interface RenderedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: RenderedMail): Promise<void>;
}

/** With the defaults of 2 and 10 minutes, an unresponsive server would occupy every job slot. */
const SMTP_TIMEOUTS_MS = {connectionTimeout: 15_000, socketTimeout: 60_000};

export function createSmtpMailer(settings: Settings): Mailer {
  const transport = createTransport(
    {url: settings.SMTP_URL, ...SMTP_TIMEOUTS_MS},
    {
      from: {name: 'Seamlane', address: settings.MAIL_FROM},
    },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
