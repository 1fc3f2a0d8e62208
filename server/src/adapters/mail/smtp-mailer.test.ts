import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listenOnPort } from '../../http/listen.ts';
import type { Mailer } from './mailer.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

interface Delivery {
  user: string | undefined;
  recipients: string[];
  source: string;
}

const MAIL = { to: 'leo@example.com', subject: 'Hello', text: 'Your code is ready.' };

async function startSmtpServer(
  options: SMTPServerOptions = {},
): Promise<{ mailer: Mailer; deliveries: Delivery[] }> {
  const deliveries: Delivery[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      callback(null, { user: [username, password].join(':') });
    },
    onData(stream, { user, envelope }, callback) {
      void text(stream).then((source) => {
        deliveries.push({
          user,
          recipients: envelope.rcptTo.map(({ address }) => address),
          source,
        });
        callback();
      });
    },
    ...options,
  });
  const port = await listenOnPort(smtpServer.server, 0, '127.0.0.1');
  onTestFinished(() => {
    smtpServer.close();
  });
  const smtpUrl = `smtp://foyer:p%40ss@127.0.0.1:${port}`;
  return { mailer: createSmtpMailer({ smtpUrl, from: 'Foyer <foyer@example.com>' }), deliveries };
}

describe('SMTP mailer', () => {
  it('delivers the text from the configured sender', async () => {
    const { mailer, deliveries } = await startSmtpServer();

    await mailer.sendMail(MAIL);

    expect(deliveries[0]?.source).toMatch(/From: Foyer <foyer@example.com>.*Your code is ready\./s);
  });

  it('authenticates with the credentials in the URL', async () => {
    const { mailer, deliveries } = await startSmtpServer();

    await mailer.sendMail(MAIL);

    expect(deliveries).toMatchObject([{ user: 'foyer:p@ss' }]);
  });

  it('keeps a line break in the subject from starting a header', async () => {
    const { mailer, deliveries } = await startSmtpServer();

    await mailer.sendMail({ ...MAIL, subject: 'Salon\r\nBcc: other@example.com' });

    expect(deliveries).toMatchObject([{ recipients: [MAIL.to] }]);
    expect(deliveries[0]?.source).not.toMatch(/^Bcc:/m);
  });

  it('rejects when the server refuses the recipient', async () => {
    const { mailer } = await startSmtpServer({
      onRcptTo(_address, _session, callback) {
        callback(new Error('No such mailbox'));
      },
    });

    await expect(mailer.sendMail(MAIL)).rejects.toThrow('No such mailbox');
  });
});
