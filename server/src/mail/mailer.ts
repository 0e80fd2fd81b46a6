import { MINUTE } from '@turnout/core/time/instants';
import { createTransport, type NodemailerError } from 'nodemailer';

import type { Settings } from '../config/settings';
import { Outage } from '../outage';
import { letterAsHtml, letterAsText, type Letter } from './letter';

/** Rejects with a MailFailure. */
export type Mailer = { send(to: string, letter: Letter): Promise<void> };

// Other refusals, such as 530 and 554, point at our own settings.
const MAILBOX_REFUSALS = [501, 550, 551, 552, 553];

export class MailFailure extends Outage {
  readonly code?: string;
  readonly responseCode?: number;
  /** The address itself was refused, so trying again is of no use. */
  readonly isFinal: boolean;

  // SMTP servers quote the address in their replies, and a failed job stores its error's message.
  constructor({ code, command, responseCode, message }: NodemailerError) {
    super(`mail not sent: ${responseCode ? `${command} answered ${responseCode}` : message}`);
    this.code = code;
    this.responseCode = responseCode;
    this.isFinal = command === 'RCPT TO' && MAILBOX_REFUSALS.some(reply => reply === responseCode);
  }
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport(
    { url: SMTP_URL, connectionTimeout: MINUTE / 2, socketTimeout: MINUTE },
    { from: MAIL_FROM },
  );
  return {
    async send(to, letter) {
      const { subject, unsubscribe } = letter;
      const headers = unsubscribe && {
        'List-Unsubscribe': `<${unsubscribe.url}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      };
      const mail = { to, subject, text: letterAsText(letter), html: letterAsHtml(letter), headers };
      await transport.sendMail(mail).catch((error: NodemailerError) => {
        throw new MailFailure(error);
      });
    },
  };
}
