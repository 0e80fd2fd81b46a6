import type { Environment } from '../config/settings';

/** The receipt checker of each store that has settings. */
export type Stores = Partial<Record<'apple' | 'google', unknown>>;

export function storesFrom(_environment: Environment): Stores {
  return {};
}
