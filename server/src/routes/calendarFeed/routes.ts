import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';

export function calendarFeedRoutes(_api: Api, _dependencies: Dependencies) {}
