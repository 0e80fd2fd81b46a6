import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { defineTeamMailJobs } from '../../teamMail/jobs';
import { eventsOf, queueNews } from '../../teamMail/queueNews';
import { nudgeRoute } from './nudgeRoute';
import { unsubscribeRoutes } from './unsubscribeRoutes';

export function teamMailRoutes(api: Api, dependencies: Dependencies) {
  const { teams, clock } = dependencies;
  teams.onChange(
    (db, change) => queueNews(db, change, clock()),
    change => eventsOf(change, clock()).length > 0,
  );
  defineTeamMailJobs(dependencies);
  nudgeRoute(api, dependencies);
  unsubscribeRoutes(api, dependencies);
}
