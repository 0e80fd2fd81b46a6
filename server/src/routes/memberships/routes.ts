import { byPlayerName, membershipRow } from '@turnout/core/model/membership';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { addListRoute } from '../../http/listRoute';
import { addWriteRoutes } from '../../http/writeRoute';

export function membershipRoutes(api: Api, dependencies: Dependencies) {
  addListRoute(api, dependencies, {
    table: 'memberships',
    row: membershipRow,
    order: byPlayerName,
  });
  addWriteRoutes(api, dependencies, ['addPlayer', 'editMember', 'removeMember', 'mergeMembers']);
}
