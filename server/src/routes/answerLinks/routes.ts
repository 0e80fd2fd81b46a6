import { response } from '@turnout/core/model/attendance';
import { id, instant } from '@turnout/core/model/fields';
import { Refusal, refuse } from '@turnout/core/refusal';
import { requireMember } from '@turnout/core/writes/lookups';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies';
import { teamRowParams, type Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';
import {
  atMatch,
  createAnswerLink,
  endLinks,
  findLinkedPlayer,
  followRoster,
  type LinkedPlayer,
} from '../../links/answerLinks';
import { answerPage, endedLinkPage } from '../../pages/answerPage';
import { browserLocale, sendPage } from '../../pages/sendPage';
import { requireRole } from '../../teamData/access';
import { ALL_ROWS, loadRows, selectionFor } from '../../teamData/loadRows';
import { performWrite } from '../../teamData/performWrite';
import type { TeamTransaction } from '../../teamData/teamWriter';
import { changesTeamOrRoster } from '../../teamData/teamWriter';

const MATCHES_SHOWN = 6;

function addManagerRoutes(api: Api, { teams, settings, clock }: Dependencies) {
  const path = '/teams/:teamId/memberships/:id/answer-link';

  /** Checked under the team's lock, so that no link outlives a removal made at the same moment. */
  async function lockPlayer(
    { db, open }: TeamTransaction,
    { userId, params }: { userId: string; params: z.output<typeof teamRowParams> },
  ) {
    const { state } = await open(
      params.teamId,
      selectionFor({ memberships: [params.id] }, clock()),
    );
    await requireRole(db, userId, params, 'manager');
    return requireMember(state, params.id);
  }

  api.post(
    path,
    { schema: { params: teamRowParams, response: { 201: z.object({ url: z.string() }) } } },
    async (request, reply) => {
      const link = await teams.transaction(async transaction => {
        const { teamId, id: membershipId, active } = await lockPlayer(transaction, request);
        if (!active) refuse('not_found');
        return createAnswerLink(transaction.db, { teamId, membershipId }, request.userId);
      });
      return reply.status(201).send({ url: settings.PUBLIC_URL + link.path });
    },
  );

  api.delete(path, { schema: { params: teamRowParams } }, async (request, reply) => {
    await teams.transaction(async transaction => {
      const { teamId, id: membershipId } = await lockPlayer(transaction, request);
      await endLinks(transaction.db, { teamId, membershipId });
    });
    return reply.status(204).send();
  });
}

function addPageRoutes(api: Api, dependencies: Dependencies) {
  const { db, clock } = dependencies;
  const params = z.object({ token: z.string() });
  // Chat apps cut and pad links, which is no reason to show nothing.
  const querystring = z.object({ match: id.optional().catch(undefined) });
  const body = z.object({ matchId: id, response, forStartsAt: instant.optional() });

  async function show(
    reply: FastifyReply,
    player?: LinkedPlayer,
    { matchId, refusal }: { matchId?: string; refusal?: Refusal } = {},
  ) {
    const locale = browserLocale(reply.request);
    const isToCome = sql`starts_at > ${clock()} AND status <> 'finished'`;
    const matches = sql`${isToCome} AND id IN (SELECT ${matchId ?? null}::uuid UNION ALL
      (SELECT id FROM matches WHERE team_id = teams.id AND ${isToCome} ORDER BY starts_at LIMIT ${MATCHES_SHOWN}))`;
    const state =
      player &&
      (await loadRows(db, player.teamId, { memberships: ALL_ROWS, matches, attendance: true }));
    const member = player && state?.memberships[player.membershipId];
    return state && member?.active
      ? sendPage(
          reply.status(refusal?.status ?? 200),
          answerPage({ state, member, locale, matchId, refusal }),
        )
      : sendPage(reply.status(404), endedLinkPage(locale));
  }

  api.get(
    '/answer/:token',
    { config: PUBLIC, schema: { params, querystring } },
    async (request, reply) =>
      show(reply, await findLinkedPlayer(db, request.params.token), {
        matchId: request.query.match,
      }),
  );

  api.post(
    '/answer/:token',
    { config: PUBLIC, schema: { params, body } },
    async (request, reply) => {
      const player = await findLinkedPlayer(db, request.params.token);
      if (!player) return show(reply);
      const { matchId, ...answer } = request.body;
      try {
        await performWrite(dependencies, {
          team: { teamId: player.teamId },
          write: { kind: 'answerMatch', id: matchId, body: answer },
          by: { membershipId: player.membershipId },
        });
      } catch (error) {
        if (error instanceof Refusal) return show(reply, player, { refusal: error });
        throw error;
      }
      return reply.redirect(atMatch(matchId), 303);
    },
  );
}

export function answerLinkRoutes(api: Api, dependencies: Dependencies) {
  addManagerRoutes(api, dependencies);
  addPageRoutes(api, dependencies);
  dependencies.teams.onChange(followRoster, changesTeamOrRoster);
}
