import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { defineTeamMailJobs } from '../../teamMail/jobs';
import { queueNews } from '../../teamMail/queueNews';
import { nudgeRoute } from './nudgeRoute';
import { unsubscribeRoutes } from './unsubscribeRoutes';

export function teamMailRoutes(api: Api, dependencies: Dependencies) {
  const { teams, clock } = dependencies;
  teams.onChange((db, change) => queueNews(db, change, clock()));
  defineTeamMailJobs(dependencies);
  nudgeRoute(api, dependencies);
  unsubscribeRoutes(api, dependencies);
}
