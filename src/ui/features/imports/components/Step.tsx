import type { Question } from '@turnout/core/imports/preview';
import { Notice } from '@ui/shared/components/Notice';
import { Screen } from '@ui/shared/components/Screen';
import { Text } from '@ui/shared/components/Text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

type StepProps = {
  asks?: Question['id'];
  failure?: string;
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of one step of the fixture import. */
export function Step({ asks, failure, footer, children }: StepProps) {
  const { t } = useTranslation('imports');
  return (
    <Screen title={t('title')} footer={footer}>
      {!!failure && <Notice tone="danger" title={failure} />}
      {asks && (
        <Text role="heading" variant="title">
          {t(`question.${asks}`)}
        </Text>
      )}
      {children}
    </Screen>
  );
}
