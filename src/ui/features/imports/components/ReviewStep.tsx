import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { useTranslation } from 'react-i18next';

import { useReview } from '../hooks/useReview';
import { PreviewList } from './PreviewList';
import { ReadingSummary, type ReadingSummaryProps } from './ReadingSummary';
import { SavingStep } from './SavingStep';

export function ReviewStep(props: ReadingSummaryProps) {
  const { t } = useTranslation('imports');
  const { preview } = props;
  const { decisions, decide, count, save, progress, resume } = useReview(preview);
  if (progress) return <SavingStep {...progress} onResume={resume} />;

  const action = t(preview.updates.length > 0 ? 'review.save' : 'review.add', { count });
  return (
    <Screen
      hasOwnScroll
      title={t('title')}
      footer={<Button label={count > 0 ? action : t('done', { ns: 'common' })} onPress={save} />}
    >
      <PreviewList preview={preview} decisions={decisions} onDecide={decide}>
        <ReadingSummary {...props} />
      </PreviewList>
    </Screen>
  );
}
