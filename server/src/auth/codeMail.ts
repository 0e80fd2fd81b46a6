import { randomInt } from 'node:crypto';

import { appLinkUrl } from '@turnout/core/appLinks';
import { CODE_LIFE, type CodePurpose } from '@turnout/core/model/account';
import { shift } from '@turnout/core/time/instants';

import type { Dependencies } from '../dependencies';
import { addJob } from '../jobs/jobQueue';
import type { Letter } from '../mail/letter';
import { MailFailure } from '../mail/mailer';
import { translator } from '../translator';
import { createAttemptLimit } from './attemptLimit';
import { drawToken, hashToken } from './tokens';
import { findUser } from './users';

const JOB = 'sendCodeMail';

type CodeRequest = { email: string; locale?: string };

/** Returns the function that has a code mailed. It does the same work whether or not the address has an account. */
export function createCodeRequests(
  { db: database, pool, clock }: Dependencies,
  purpose: CodePurpose,
) {
  // Counted by purpose, so that no other mail can use up someone's sign-in mails.
  const mails = createAttemptLimit(pool, {
    name: `${purpose}Mail`,
    perAccount: 5,
    perAddress: 300,
    minutes: 15,
  });

  return async function requestCode(request: CodeRequest, address: string) {
    await mails.spend({ account: request.email, address });
    await database.transaction().execute(async db => {
      const mail = await db
        .insertInto('mailCodes')
        .values({ ...request, purpose, expiresAt: shift(clock(), CODE_LIFE[purpose]) })
        .returning('id')
        .executeTakeFirstOrThrow();
      await addJob(db, JOB, mail);
    });
  };
}

function codeLetter(purpose: CodePurpose, locale: string, code: string, url?: string): Letter {
  const t = translator.getFixedT(locale, 'accountMail');
  return {
    locale,
    code,
    subject: t(`${purpose}.subject`),
    paragraphs: [t(`${purpose}.text`)],
    actions: url ? [{ label: t('signIn.action'), url }] : [],
    footnote: t(`${purpose}.footnote`),
  };
}

/** The job draws the secrets as it sends them, so they are never stored, and its payload is a bare id. */
export function defineCodeMail({ db, jobs, mailer, settings, clock }: Dependencies) {
  jobs.define(JOB, async ({ id }: { id: string }) => {
    const mail = await db
      .selectFrom('mailCodes')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!mail) return;
    const { purpose, email } = mail;
    const user = await findUser(db, email);
    if (!user && purpose !== 'signIn') return;

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const link = purpose === 'signIn' ? drawToken() : undefined;
    await db
      .updateTable('mailCodes')
      .set({
        codeHash: hashToken(code),
        tokenHash: link?.hash ?? null,
        expiresAt: shift(clock(), CODE_LIFE[purpose]),
      })
      .where('id', '=', id)
      .execute();
    const url = link && appLinkUrl(settings.PUBLIC_URL, { kind: 'signIn', value: link.token });
    const letter = codeLetter(purpose, mail.locale ?? user?.locale ?? 'en', code, url);
    await mailer.send(email, letter).catch(error => {
      if (!(error instanceof MailFailure && error.isFinal)) throw error;
    });
  });
}
