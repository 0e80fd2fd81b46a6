import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { ProportionBar } from '@ui/shared/components/ProportionBar';
import { Text } from '@ui/shared/components/Text';
import { useTranslation } from 'react-i18next';

import type { SaveProgress } from '../hooks/useBatchedSave';
import { Step } from './Step';

export function SavingStep({
  saved,
  total,
  failure,
  onResume,
}: SaveProgress & { onResume(): void }) {
  const { t } = useTranslation('imports');
  return (
    <Step
      failure={failure}
      footer={!!failure && <Button label={t('tryAgain', { ns: 'common' })} onPress={onResume} />}
    >
      <Card
        accessible
        role="progressbar"
        aria-label={t('saving.title')}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={saved}
      >
        <Text variant="cardTitle">{t('saving.title')}</Text>
        <ProportionBar
          parts={[
            { size: saved, tone: 'accent' },
            { size: total - saved, tone: 'border' },
          ]}
        />
        <Text variant="meta" tone="secondary">
          {t('saving.progress', { saved, total })}
        </Text>
      </Card>
    </Step>
  );
}
