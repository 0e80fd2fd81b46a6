import { takeCodeMail } from './codeMail';

/** Confirms a new account's address with the mailed code, so that team mail reaches it. */
export async function confirmAddress(server, person) {
  const { code } = await takeCodeMail(server, person.email, 'confirmEmail');
  await person.call('POST', '/account/confirm-email', { code });
}

export const teamMailTo = ({ inbox }, { email }) =>
  inbox.mails.filter(mail => mail.recipient === email && mail.headers.has('list'));

export const linkIn = (text, path) => new RegExp(`http\\S+/${path}/\\S+`).exec(text)[0];
