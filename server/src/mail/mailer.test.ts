import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';

import { SMTPServer } from 'smtp-server';

import { createSmtpMailer } from './mailer';

test('only a refused mailbox is final, and no failure quotes the address', async context => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(
        Object.assign(new Error(`<${address}> refused`), { responseCode: parseInt(address, 10) }),
      ),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  context.after(() => new Promise(resolve => smtp.close(resolve)));
  const SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
  const mailer = createSmtpMailer({ SMTP_URL, MAIL_FROM: 'hello@turnout.example' });

  for (const [code, isFinal] of Object.entries({ 450: false, 550: true, 554: false })) {
    const sending = mailer.send(`${code}@example.com`, {
      locale: 'en',
      subject: 'Hi',
      paragraphs: [],
    });
    await assert.rejects(sending, { isFinal, message: `mail not sent: RCPT TO answered ${code}` });
  }
});
