import type { ImportAnswers, Question } from '@turnout/core/imports/preview';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Stack } from '@ui/shared/components/Stack';
import { Text } from '@ui/shared/components/Text';
import { useTranslation } from 'react-i18next';

import { Step } from './Step';
import { TeamChoices } from './TeamChoices';

const CODED = ['dateOrder', 'hours', 'scoreOrder', 'goalless'] as const;
type CodedOption = NonNullable<ImportAnswers[(typeof CODED)[number]]>;

type ChoiceStepProps = {
  failure?: string;
  question: Question;
  onAnswer(option: string): void;
  onCorrectColumns?(): void;
};

export function ChoiceStep({ failure, question, onAnswer, onCorrectColumns }: ChoiceStepProps) {
  const { t } = useTranslation('imports');
  const { id, options, example } = question;

  function labelOf(option: string) {
    if (CODED.some(coded => coded === id)) return t(`option.${option as CodedOption}`);
    return option || t('allCompetitions');
  }

  return (
    <Step asks={id} failure={failure}>
      {!!example && (
        <Card>
          <Stack gap="xs">
            <Text variant="meta" tone="secondary">
              {t('fileSays')}
            </Text>
            <Text variant="cardTitle">{example}</Text>
          </Stack>
        </Card>
      )}
      {id === 'teamName' ? (
        <TeamChoices names={options} onChoose={onAnswer} />
      ) : (
        <RowGroup>
          {options.map(option => (
            <Row key={option} title={labelOf(option)} onPress={() => onAnswer(option)} />
          ))}
        </RowGroup>
      )}
      {onCorrectColumns && (
        <Button kind="quiet" label={t('columns.correct')} onPress={onCorrectColumns} />
      )}
    </Step>
  );
}
