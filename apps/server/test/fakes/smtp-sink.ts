import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { FakeMailer, type SignInMail } from './fake-mailer';

export interface SmtpSink {
  url: string;
  findLatestMail: FakeMailer['findLatestMail'];
  close(): Promise<void>;
}

/** Starts an SMTP server on an ephemeral loopback port. It records codes and delivers nothing. */
export async function startSmtpSink(onMail?: (mail: SignInMail) => void): Promise<SmtpSink> {
  const mailer = new FakeMailer();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      readText(stream)
        .then((text) => mailer.sendMail({ to: envelope.rcptTo[0]?.address ?? '', text }))
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    findLatestMail: (email) => mailer.findLatestMail(email),
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
