import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigator } from '../navigation/routes';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

type GoneScreenProps = ComponentProps<typeof EmptyState> & { header: string };

/** Stands in for a screen whose subject was deleted. Without children, the way out is back. */
export function GoneScreen({ header, children, ...reason }: GoneScreenProps) {
  const { t } = useTranslation('common');
  const { goBack } = useNavigator();
  return (
    <Screen title={header}>
      <EmptyState {...reason}>
        {children ?? <Button label={t('close')} onPress={goBack} />}
      </EmptyState>
    </Screen>
  );
}
