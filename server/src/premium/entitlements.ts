import type { StoreName } from '@turnout/core/model/entitlement';
import { standingFrom, type Standing } from '@turnout/core/premium/standing';
import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Dependencies } from '../dependencies';
import type { TeamTransaction } from '../teamData/teamWriter';
import type { Purchase } from './store';

type Holder = { userId: string | null; teamId: string | null };

declare module '../db/tables' {
  interface Tables {
    entitlements: Holder &
      Standing & {
        source: StoreName;
        purchaseId: string;
        replaces: string | null;
        productId: string;
      };
  }
}

/** The team's entitlements that are paid for, longest first, without their receipts. */
export function entitlementsOf(db: Database, teamId: string) {
  return db
    .selectFrom('entitlements')
    .select(['userId', 'teamId', 'productId', 'expiresAt', 'source'])
    .where('teamId', '=', teamId)
    .where('expiresAt', 'is not', null)
    .orderBy('expiresAt', 'desc')
    .$narrowType<{ teamId: string; expiresAt: string }>()
    .execute();
}

async function recordsOf(db: Database, source: StoreName, { purchaseId, replaces }: Purchase) {
  const find = (column: 'purchaseId' | 'replaces', value: string) =>
    db
      .selectFrom('entitlements')
      .selectAll()
      .where('source', '=', source)
      .where(column, '=', value)
      .executeTakeFirst();
  return {
    own: await find('purchaseId', purchaseId),
    successor: await find('replaces', purchaseId),
    predecessor: replaces ? await find('purchaseId', replaces) : undefined,
  };
}

/** Gives the ids of those that still exist. */
async function lockTeams(db: Database, holders: (Holder | undefined)[]) {
  const ids = holders.map(holder => holder?.teamId ?? null);
  const teams = await db
    .selectFrom('teams')
    .select('id')
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return teams.map(team => team.id);
}

async function recomputePremium({ db, open }: TeamTransaction, teamId: string) {
  const { state, save } = await open(teamId);
  const [longest] = await entitlementsOf(db, teamId);
  const premiumUntil = longest?.expiresAt ?? null;
  if (premiumUntil !== state.team.premiumUntil)
    await save({ team: { ...state.team, premiumUntil } });
}

type Known = { isPaid: boolean; held?: Holder & Standing };

/**
 * The one way in which entitlements change: stores what the store has said of a purchase, under
 * the holder that `chooseHolder` names, and lets `premiumUntil` follow for each team concerned.
 */
export function recordPurchase<Chosen extends Holder>(
  { teams, clock }: Dependencies,
  source: StoreName,
  purchase: Purchase,
  chooseHolder: (known: Known, db: Database) => Promise<Chosen>,
): Promise<Chosen> {
  return teams.transaction(async transaction => {
    const { db } = transaction;
    // These changes are brief and few, so they take turns: a new purchase has no row to lock.
    await sql`SELECT pg_advisory_xact_lock(hashtext('entitlements'))`.execute(db);

    const { own, successor, predecessor } = await recordsOf(db, source, purchase);
    // Google can go on calling a purchase active after another has replaced it.
    const standing = standingFrom(successor ? null : purchase.paidUntil, clock(), own);
    const isPaid = standing.expiresAt !== null;
    const holder = await chooseHolder({ isPaid, held: own ?? predecessor }, db);

    // Teams are locked before their entitlements, as they are when one is deleted.
    const teamIds = await lockTeams(db, [holder, own, predecessor]);
    const row = {
      ...standing,
      productId: purchase.productId,
      replaces: own?.replaces ?? (isPaid ? purchase.replaces : null),
      userId: holder.userId,
      teamId: teamIds.find(teamId => teamId === holder.teamId) ?? null,
    };
    await db
      .insertInto('entitlements')
      .values({ ...row, source, purchaseId: purchase.purchaseId })
      .onConflict(conflict => conflict.columns(['source', 'purchaseId']).doUpdateSet(row))
      .execute();
    if (predecessor && isPaid) {
      await db
        .updateTable('entitlements')
        .set({ expiresAt: null, checkAt: null })
        .where('source', '=', source)
        .where('purchaseId', '=', predecessor.purchaseId)
        .execute();
    }

    for (const teamId of teamIds) await recomputePremium(transaction, teamId);
    return holder;
  });
}
