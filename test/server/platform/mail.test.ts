import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {createLogger} from '../../../server/src/platform/logger';
import {createSmtpMailer} from '../../../server/src/platform/mail/mailer';
import {deliverMail} from '../../../server/src/platform/mail/service';

async function deliverToRefusingServer(responseCode, message) {
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error(message), {responseCode})),
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => listener.close());
  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'orders@seamlane.example',
  });
  return deliverMail(
    {mailer, logger: createLogger('silent')},
    {
      to: 'lin@tidewater.example',
      language: 'en',
      subject: 'New offer',
      paragraphs: ['Open the app.'],
    },
  );
}

test('an unknown recipient is not retried', async () => {
  await expect(deliverToRefusingServer(550, '5.1.1 User unknown')).resolves.toBeUndefined();
});

test.each([
  [451, '4.7.1 Greylisted'],
  [554, '5.7.1 Relay access denied'],
])('the reply %i %s fails the job, which is then retried', async (responseCode, message) => {
  await expect(deliverToRefusingServer(responseCode, message)).rejects.toMatchObject({
    responseCode,
  });
});
