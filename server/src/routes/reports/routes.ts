import { isPremium } from '@turnout/core/model/team';
import { refuse } from '@turnout/core/refusal';
import { REPORT_KINDS, reportFileName, reportOf } from '@turnout/core/reports/report';
import { reportAsCsv } from '@turnout/core/reports/reportCsv';
import { yearOfInstant } from '@turnout/core/stats/record';

import { loadUser } from '../../auth/users';
import type { Dependencies } from '../../dependencies';
import { teamParams, type Api } from '../../http/api';
import { loadYear } from '../../stats/loadYear';
import { requireRole } from '../../teamData/access';
import { loadRows } from '../../teamData/loadRows';
import { statsQuery } from '../stats/schemas';

export function reportRoutes(api: Api, { db, clock }: Dependencies) {
  for (const kind of REPORT_KINDS) {
    api.get(
      `/teams/:teamId/reports/${kind}.csv`,
      { schema: { params: teamParams, querystring: statsQuery } },
      async ({ userId, params, query }, reply) => {
        const { teamId } = await requireRole(db, userId, params, 'manager');
        const { team } = await loadRows(db, teamId);
        if (!isPremium(team, clock())) refuse('premium_required');

        const year = query.year ?? yearOfInstant(clock(), team.timeZone);
        const report = reportOf(await loadYear(db, teamId, year), kind, year);
        const { locale } = await loadUser(db, userId);
        return reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${reportFileName(report)}.csv"`)
          .send(reportAsCsv(report, locale));
      },
    );
  }
}
