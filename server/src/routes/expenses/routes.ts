import { expenseRow, newestExpenseFirst } from '@turnout/core/model/expense';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { addListRoute } from '../../http/listRoute';
import { addWriteRoutes } from '../../http/writeRoute';

export function expenseRoutes(api: Api, dependencies: Dependencies) {
  addListRoute(api, dependencies, {
    table: 'expenses',
    row: expenseRow,
    order: newestExpenseFirst,
  });
  addWriteRoutes(api, dependencies, ['addExpense', 'editExpense', 'markPaid', 'deleteExpense']);
}
