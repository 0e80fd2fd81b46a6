import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';

export function reportRoutes(_api: Api, _dependencies: Dependencies) {}
