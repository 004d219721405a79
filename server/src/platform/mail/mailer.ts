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

export function createSmtpMailer(settings: Settings): Mailer {
  const transport = createTransport(settings.SMTP_URL, {
    from: {name: 'Seamlane', address: settings.MAIL_FROM},
  });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
