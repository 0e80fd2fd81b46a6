import type { Billing, Product } from '@domain/billing';
import { useEffect, useState } from 'react';

export type ProductState =
  { kind: 'loading' } | { kind: 'noPrice'; retry(): void } | { kind: 'offer'; product: Product };

/** The store's price. Without `billing`, the store is not asked. */
export function useProduct(billing: Billing | undefined): ProductState {
  const [state, setState] = useState<ProductState>({ kind: 'loading' });
  const isLoading = state.kind === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing?.getProduct().then(
      product => setState({ kind: 'offer', product }),
      () => setState({ kind: 'noPrice', retry: () => setState({ kind: 'loading' }) }),
    );
  }, [billing, isLoading]);

  return state;
}
