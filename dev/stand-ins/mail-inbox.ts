import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { StandIn } from './stand-in';

const KEPT_MAILS = 200;

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  code: string | null;
}

/** A real SMTP server whose mail is listed, newest first, at `/mail`. */
export function mailInbox(smtpPort: number): StandIn {
  return {
    prefix: '/mail',
    settings: () => ({
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      MAIL_FROM: 'Dawnline <hello@dawnline.example>',
    }),
    async routes(server) {
      let mails: ReceivedMail[] = [];
      const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData(stream, { envelope }, done) {
          simpleParser(stream).then(({ subject = '', text = '' }) => {
            const to = envelope.rcptTo.map(({ address }) => address).join();
            const code = /\b\d{6}\b/.exec(text)?.[0] ?? null;
            mails = [{ to, subject, text, code }, ...mails].slice(0, KEPT_MAILS);
            done();
          }, done);
        },
      });
      await once(smtp.listen(smtpPort, '127.0.0.1'), 'listening');
      server.addHook('onClose', (_, done) => smtp.close(done));
      server.get('/', () => mails);
    },
  };
}
