import { drawToken } from '../auth/tokens';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

const PATHS = { answerLinks: '/answer/', unsubscribeLinks: '/unsubscribe/' };
type LinkTable = keyof typeof PATHS;
type NewLink = { [Table in LinkTable]: [Table, Omit<Tables[Table], 'hash'>] }[LinkTable];

/** Stores a row under a new token. Discard a link that could not be handed over. */
export async function issueLink(db: Database, ...[table, row]: NewLink) {
  const { token, hash } = drawToken();
  await db
    .insertInto(table)
    .values({ ...row, hash })
    .execute();
  return {
    path: PATHS[table] + token,
    discard: () => db.deleteFrom(table).where('hash', '=', hash).execute(),
  };
}
