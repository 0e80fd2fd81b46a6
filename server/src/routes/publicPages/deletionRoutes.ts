import { accountDeletion, codeProof, email as emailField } from '@turnout/core/model/account';
import { parseInput, Refusal, refuse } from '@turnout/core/refusal';
import { handoversOf } from '@turnout/core/writes/accountDeletion';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { createCodeRequests } from '../../auth/codeMail';
import { deleteAccount } from '../../auth/deleteAccount';
import { createMailProofs } from '../../auth/mailCodes';
import { findUser } from '../../auth/users';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';
import { deletionForm, type DeletionStep } from '../../pages/deletionForms';
import { html } from '../../pages/html';
import { browserLocale, sendPage } from '../../pages/sendPage';
import { siteFooter } from '../../pages/siteFooter';
import { ALL_ROWS, loadRows } from '../../teamData/loadRows';
import { teamsOf } from '../../teams/admission';
import { translator } from '../../translator';

const postedForm = z
  .object({
    step: z.enum(['email', 'code', 'confirm']),
    email: z.string(),
    code: z.string().optional(),
  })
  .catchall(z.string())
  .describe('Any other field is a team id, with the membership that takes that team over');
type PostedForm = z.infer<typeof postedForm>;

/** Deletes an account without the app: address, mailed code, then what becomes of the teams. */
export function deletionRoutes(api: Api, dependencies: Dependencies) {
  const { db, teams, settings, clock } = dependencies;
  const requestCode = createCodeRequests(dependencies, 'deleteAccount');
  const proofs = createMailProofs(dependencies, 'deleteAccount');

  function show(reply: FastifyReply, step: DeletionStep) {
    const locale = browserLocale(reply.request);
    const t = translator.getFixedT(locale, 'publicPages');
    const body = html`${deletionForm(t, step)}${siteFooter(t, settings)}`;
    return sendPage(reply, { locale, title: t('deletion.title'), body });
  }

  async function afterAddress(
    typed: string,
    locale: string,
    address: string,
  ): Promise<DeletionStep> {
    const email = parseInput(emailField, typed);
    await requestCode({ email, locale }, address);
    return { name: 'code', email };
  }

  async function afterCode(
    { step, email, code, ...chosen }: PostedForm,
    address: string,
  ): Promise<DeletionStep> {
    const proof = codeProof.safeParse({ email, code }).data ?? refuse('wrong_code');
    const mail = await proofs.byCode(proof, address);
    const { id: userId } = (mail && (await findUser(db, mail.email))) ?? refuse('wrong_code');
    if (step === 'confirm') {
      const { successors } = parseInput(accountDeletion, { successors: chosen });
      await teams.transaction(transaction =>
        deleteAccount(transaction, { userId, successors, now: clock() }),
      );
      return { name: 'done' };
    }
    const own = await teamsOf(db, userId);
    const states = await Promise.all(
      own.map(({ id }) => loadRows(db, id, { memberships: ALL_ROWS })),
    );
    return { name: 'confirm', ...proof, handovers: handoversOf(states, userId) };
  }

  api.get('/delete-account', { config: PUBLIC }, (_request, reply) =>
    show(reply, { name: 'email' }),
  );

  api.post(
    '/delete-account',
    { config: PUBLIC, schema: { body: postedForm } },
    async (request, reply) => {
      const { body, ip } = request;
      const locale = browserLocale(request);
      const isFirst = body.step === 'email';
      try {
        return show(
          reply,
          await (isFirst ? afterAddress(body.email, locale, ip) : afterCode(body, ip)),
        );
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const t = translator.getFixedT(locale, ['errors', 'fields']);
        const problem =
          isFirst && error.code === 'invalid_input'
            ? t('fields:email')
            : t(error.code, { replace: error.params });
        return show(reply.status(error.status), {
          name: isFirst ? 'email' : 'code',
          email: body.email,
          problem,
        });
      }
    },
  );
}
