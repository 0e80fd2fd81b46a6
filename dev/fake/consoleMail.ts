import { appLinkUrl } from '@turnout/core/appLinks';
import type { CodePurpose, MailProof } from '@turnout/core/model/account';

/** The fake has no inbox, so it prints its mails to the browser's console. */
export function createConsoleMail(address: string) {
  const unspent = new Set<Required<MailProof> & { purpose: CodePurpose }>();

  return {
    send(purpose: CodePurpose, email: string) {
      const code = Math.random().toFixed(6).slice(2);
      const token = crypto.randomUUID();
      unspent.add({ purpose, email, code, token });
      const link =
        purpose === 'signIn' ? appLinkUrl(address, { kind: 'signIn', value: token }) : '';
      console.info(`Mail to ${email}: ${code} ${link}`);
    },

    /** Gives the address that was proved. */
    spend(purpose: CodePurpose, { token, email, code }: MailProof) {
      const proved = [...unspent].find(
        mail =>
          mail.purpose === purpose &&
          (mail.token === token || (mail.email === email && mail.code === code)),
      );
      if (proved) unspent.delete(proved);
      return proved?.email;
    },
  };
}
