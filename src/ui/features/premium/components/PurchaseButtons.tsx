import type { Billing } from '@domain/billing';
import { Button } from '@ui/shared/components/Button';
import { Stack } from '@ui/shared/components/Stack';
import { useTranslation } from 'react-i18next';

import type { PremiumState } from '../hooks/usePremium';
import { usePurchase } from '../hooks/usePurchase';

export function PurchaseButtons({ billing, state }: { billing: Billing; state: PremiumState }) {
  const { t } = useTranslation('premium');
  const { buy, restore } = usePurchase(billing);
  const isActive = state.kind === 'active';
  return (
    <Stack row wrap gap="sm">
      <Button
        kind="secondary"
        icon="restore"
        label={t('restore')}
        grow
        isBusy={restore.isRunning}
        disabled={buy.isRunning}
        onPress={restore.run}
      />
      {!isActive && (
        <Button
          grow
          icon="crown"
          label={t('buy')}
          isBusy={buy.isRunning || state.kind === 'confirming'}
          disabled={state.kind !== 'offer' || restore.isRunning}
          onPress={buy.run}
        />
      )}
    </Stack>
  );
}
