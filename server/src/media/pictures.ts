import { id as rowId } from '@turnout/core/model/fields';
import { DAY, shift } from '@turnout/core/time/instants';
import { sql } from 'kysely';
import type { Generated } from 'kysely';

import type { Database } from '../db/database';

type Picture = { contentType: string; content: Buffer; createdAt: string };

declare module '../db/tables' {
  interface Tables {
    pictures: Picture & { id: Generated<string>; uploaderId: string | null; teamId: string | null };
  }
}

const UNUSED_PER_USER = 20;
const UNUSED_LIFETIME = 7 * DAY;

export const pictureUrl = (publicUrl: string, id: string) => `${publicUrl}/media/${id}`;

export const pictureIdIn = (url: string) => rowId.safeParse(url.split('/').at(-1)).data;

/** Gives the picture's id. Past the limit, the user's oldest unused uploads make room for it. */
export async function storeUpload(db: Database, uploaderId: string, picture: Picture) {
  const { id } = await db
    .insertInto('pictures')
    .values({ ...picture, uploaderId })
    .returning('id')
    .executeTakeFirstOrThrow();
  const surplus = db
    .selectFrom('pictures')
    .select('id')
    .where('uploaderId', '=', uploaderId)
    .where('id', '!=', id)
    .orderBy('createdAt', 'desc')
    .offset(UNUSED_PER_USER - 1);
  // Naming the uploader again spares a picture that is claimed in the meantime.
  await db
    .deleteFrom('pictures')
    .where('uploaderId', '=', uploaderId)
    .where('id', 'in', surplus)
    .execute();
  return id;
}

/** Hands an unused upload of the user's to a team. False unless it is that, or the team's already. */
export async function claimUpload(db: Database, id: string, uploaderId: string, teamId: string) {
  const { numUpdatedRows } = await db
    .updateTable('pictures')
    .set({ uploaderId: null, teamId })
    .where('id', '=', id)
    .where(is => is.or({ uploaderId, teamId }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Deletes those of a team's pictures that are neither its crest nor anybody's photo. */
export async function deleteUnusedPictures(db: Database, teamId: string) {
  await sql`DELETE FROM pictures WHERE team_id = ${teamId} AND NOT EXISTS (
    SELECT FROM teams JOIN memberships ON team_id = teams.id
    WHERE teams.id = ${teamId} AND pictures.id::text IN (right(crest_url, 36), right(photo_url, 36)))`.execute(
    db,
  );
}

export async function deleteStaleUploads(db: Database, now: string) {
  await db
    .deleteFrom('pictures')
    .where('uploaderId', 'is not', null)
    .where('createdAt', '<', shift(now, -UNUSED_LIFETIME))
    .execute();
}
