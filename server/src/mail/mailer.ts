import { createTransport } from 'nodemailer';

import type { Settings } from '../config/settings';
import { letterAsHtml, letterAsText, type Letter } from './letter';

export type Mailer = { send(to: string, letter: Letter): Promise<void> };

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
  return {
    async send(to, letter) {
      const { subject, unsubscribe } = letter;
      const headers = unsubscribe && {
        'List-Unsubscribe': `<${unsubscribe.url}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      };
      await transport.sendMail({
        to,
        subject,
        text: letterAsText(letter),
        html: letterAsHtml(letter),
        headers,
      });
    },
  };
}
