import type { Billing } from '@domain/billing';
import { useAction } from '@ui/shared/hooks/useAction';
import { useSession } from '@ui/shared/hooks/useSession';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useToast } from '@ui/shared/overlays/Toasts';
import { useTranslation } from 'react-i18next';

import { buyPremium, keepReceipt } from '../receipts';

/** Each action ends with a receipt kept on the phone, which `useDeliverPendingReceipt` sends. */
export function usePurchase(billing: Billing) {
  const { t } = useTranslation('premium');
  const session = useSession();
  const teamId = useTeam().id;
  const toast = useToast();

  const atStore = (work: () => Promise<void>) => async () => {
    // Nobody should pay while our server is out of reach.
    await session.pull(teamId);
    await work().catch(() => toast(t('outcome.failed'), 'failed'));
  };

  const buy = useAction(
    atStore(async () => {
      if (!(await buyPremium(session, billing, teamId))) toast(t('outcome.cancelled'), 'failed');
    }),
  );
  const restore = useAction(
    atStore(async () => {
      const receipt = await billing.restore();
      if (receipt) await keepReceipt(session, { ...receipt, teamId });
      else toast(t('outcome.nothingToRestore'), 'failed');
    }),
  );
  return { buy, restore };
}
