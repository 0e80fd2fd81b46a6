import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { useTranslation } from 'react-i18next';

import type { PremiumState } from '../hooks/usePremium';

/** Says why Premium cannot be bought now, if it cannot. */
export function PremiumNotice({ state }: { state: PremiumState }) {
  const { t } = useTranslation(['premium', 'common']);
  const { kind } = state;
  if (kind === 'loading' || kind === 'offer' || kind === 'active') return null;
  return (
    <Notice
      tone={kind === 'noPrice' ? 'warning' : 'accent'}
      title={t(`notice.${kind}.title`)}
      message={t(`notice.${kind}.message`)}
    >
      {kind === 'noPrice' && (
        <Button kind="secondary" label={t('common:tryAgain')} onPress={state.retry} />
      )}
    </Notice>
  );
}
