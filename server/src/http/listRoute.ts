import type { RowTable, TeamState } from '@turnout/core/model/teamState';
import type { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { requireRole } from '../teamData/access';
import { ALL_ROWS, loadRows } from '../teamData/loadRows';
import { listOf, teamParams, type Api } from './api';

type Listing<Table extends RowTable, Row = TeamState[Table][string]> = {
  table: Table;
  row: z.ZodType;
  order: (a: Row, b: Row) => number;
};

/** Serves all of a team's rows of one table to its members. */
export function addListRoute<Table extends RowTable>(
  api: Api,
  { db }: Dependencies,
  { table, row, order }: Listing<Table>,
) {
  api.get(
    `/teams/:teamId/${table}`,
    { schema: { params: teamParams, response: { 200: listOf(row) } } },
    async ({ userId, params }) => {
      await requireRole(db, userId, params);
      const state = await loadRows(db, params.teamId, { [table]: ALL_ROWS });
      return { items: Object.values(state[table]).sort(order) };
    },
  );
}
