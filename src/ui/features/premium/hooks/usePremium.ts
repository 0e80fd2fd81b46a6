import type { Billing } from '@domain/billing';
import { useServices } from '@ui/shared/hooks/useRuntime';
import { useUserState } from '@ui/shared/hooks/useSession';
import { useIsManager, useIsPremium, useTeam } from '@ui/shared/hooks/useTeam';

import { useProduct, type ProductState } from './useProduct';

export type PremiumState =
  | { kind: 'active'; until: string }
  | { kind: 'player' | 'unavailable' | 'confirming' }
  | ProductState;

/** `billing` is there for a user who can buy and restore. */
export function usePremium(): { state: PremiumState; billing?: Billing } {
  const services = useServices();
  const { premiumUntil } = useTeam();
  const isPremium = useIsPremium();
  const isManager = useIsManager();
  const isConfirming = useUserState(({ memory }) => memory.pendingReceipt !== undefined);
  const billing = isManager ? services.billing : undefined;
  const product = useProduct(isPremium ? undefined : billing);

  if (isPremium && premiumUntil) return { billing, state: { kind: 'active', until: premiumUntil } };
  if (!billing) return { state: { kind: isManager ? 'unavailable' : 'player' } };
  return { billing, state: isConfirming ? { kind: 'confirming' } : product };
}
