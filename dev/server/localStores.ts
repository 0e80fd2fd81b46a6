import type { Store } from '@turnout/server/premium/store';
import type { Stores } from '@turnout/server/premium/stores';

import { readLocalReceipt } from '../standIns/localReceipt';

const localStore: Store = { find: async receipt => readLocalReceipt(receipt) };

/** Takes the local Billing's receipts at their word. */
export const localStores: Stores = { apple: localStore, google: localStore };
