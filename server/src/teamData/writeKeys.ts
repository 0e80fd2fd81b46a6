import { sql } from 'kysely';

/** An Idempotency-Key with its user. */
export type WriteKey = { userId: string; key: string };

export type Receipt = { reply: unknown; revision: number; overtaken: string[] };

export function earlierReceipt(known: WriteKey | undefined) {
  if (!known) return sql<null>`NULL`;
  return sql<Receipt | null>`(SELECT receipt FROM write_keys WHERE user_id = ${known.userId} AND key = ${known.key})`;
}

/** To go alongside the write's patch. */
export function recordReceipt({ userId, key }: WriteKey, receipt: Receipt, now: string) {
  return sql`INSERT INTO write_keys SELECT ${userId}, ${key}, id, ${JSON.stringify(receipt)}, ${now} FROM revised`;
}
