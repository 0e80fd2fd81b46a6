import { eventually } from './eventually';

const SUBJECTS = {
  signIn: 'Sign in to Turnout',
  confirmEmail: 'Confirm your email for Turnout',
  deleteAccount: 'Delete your Turnout account',
};

/** Waits for a mail with a code, and takes it out of the inbox. */
export function takeCodeMail({ inbox }, email, purpose = 'signIn') {
  return eventually(() => {
    const index = inbox.mails.findIndex(
      ({ recipient, subject }) => recipient === email && subject === SUBJECTS[purpose],
    );
    if (index < 0) throw new Error(`No ${purpose} mail has reached ${email}.`);
    const [{ text }] = inbox.mails.splice(index, 1);
    const [link, token] = /http\S+token=(\S+)/.exec(text) ?? [];
    return { code: /^\d{6}$/m.exec(text)[0], link, token };
  });
}

export const otherThan = code => (code === '000000' ? '111111' : '000000');
