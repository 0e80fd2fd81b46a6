import type { Stores } from '@turnout/server/premium/stores';

export const localStores: Stores = {};
