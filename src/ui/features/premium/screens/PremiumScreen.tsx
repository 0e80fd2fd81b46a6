import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Screen } from '@ui/shared/components/Screen';
import { useTranslation } from 'react-i18next';

import { PremiumHero } from '../components/PremiumHero';
import { PremiumNotice } from '../components/PremiumNotice';
import { PurchaseButtons } from '../components/PurchaseButtons';
import { SmallPrint } from '../components/SmallPrint';
import { usePremium } from '../hooks/usePremium';

const BENEFITS = [
  ['ads', 'advertisements-off'],
  ['flyers', 'image-multiple-outline'],
  ['reports', 'file-chart-outline'],
] as const;

export function PremiumScreen() {
  const { t } = useTranslation('premium');
  const { state, billing } = usePremium();
  return (
    <Screen
      title={t('title')}
      footer={billing && <PurchaseButtons billing={billing} state={state} />}
    >
      <PremiumHero state={state} />
      <PremiumNotice state={state} />
      <RowGroup>
        {BENEFITS.map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`benefits.${name}.title`)}
            detail={t(`benefits.${name}.detail`)}
          />
        ))}
      </RowGroup>
      <SmallPrint product={state.kind === 'offer' ? state.product : undefined} />
    </Screen>
  );
}
