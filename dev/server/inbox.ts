import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = ParsedMail & { recipient: string };

/** A real SMTP server on loopback that keeps what it gets. */
export async function startInbox() {
  const mails: ReceivedMail[] = [];
  let isDown = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(isDown ? Object.assign(new Error('Try later'), { responseCode: 421 }) : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(mail => {
        mails.push(...envelope.rcptTo.map(({ address }) => ({ ...mail, recipient: address })));
        done();
      }, done);
    },
  });
  // A sender that is stopped in mid-mail resets its connection.
  smtp.on('error', () => {});
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mails,
    setOutage: (hasOutage: boolean) => void (isDown = hasOutage),
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;
