import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

/** Starts an SMTP server on loopback that keeps the mail it receives in `messages`. */
export async function startMailCatcher(port = 0) {
  const messages: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({subject, text, html}) => {
        messages.push({
          to: session.envelope.rcptTo[0].address,
          subject,
          text,
          html,
          receivedAt: new Date(),
        });
        callback();
      }, callback);
    },
  });
  // A sender that is killed resets its connection, which is not a failure of the catcher.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    listMailTo: (address: string) => messages.filter(mail => mail.to === address),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
