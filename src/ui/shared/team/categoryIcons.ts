import type { ExpenseCategory } from '@turnout/core/model/expense';

import type { IconName } from '../components/Icon';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  field: 'soccer-field',
  referee: 'whistle-outline',
  equipment: 'tshirt-crew-outline',
  other: 'receipt-text-outline',
};
