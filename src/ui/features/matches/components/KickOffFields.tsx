import { MAX_REPEATS } from '@turnout/core/schedule/repeats';
import { addDaysToDate } from '@turnout/core/time/zone';
import { Stack } from '@ui/shared/components/Stack';
import { Bound } from '@ui/shared/forms/Bound';
import { DateTimeField } from '@ui/shared/forms/DateTimeField';
import { StepperField } from '@ui/shared/forms/StepperField';
import { useNow } from '@ui/shared/hooks/useNow';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useFormats } from '@ui/shared/i18n/useFormats';
import { IconLine } from '@ui/shared/match/IconLine';
import { TeamTimeNote } from '@ui/shared/match/TeamTimeNote';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MatchFormProps } from '../hooks/useMatchForm';
import { kickOffOf } from '../matchForm';

function RepeatField({
  form: { control },
  firstDate,
}: MatchFormProps & { firstDate: string | null }) {
  const { t } = useTranslation('matches');
  const formats = useFormats();
  const {
    field: { value: count, onChange },
    fieldState: { error },
  } = useController({ control, name: 'repeats' });
  const day = firstDate && formats.day(addDaysToDate(firstDate, 7 * (count - 1)));
  const series = day ? t('editor.repeatsUntil', { count, day }) : undefined;
  return (
    <StepperField
      label={t('editor.repeat')}
      hint={count > 1 ? series : t('editor.once')}
      error={error?.message}
      min={1}
      max={MAX_REPEATS}
      value={count}
      onChange={onChange}
    />
  );
}

export function KickOffFields({ form, isNew }: MatchFormProps & { isNew: boolean }) {
  const { t } = useTranslation('matches');
  const now = useNow();
  const [date, time] = useWatch({ control: form.control, name: ['date', 'time'] });
  const kickOff = kickOffOf({ date, time }, useTeam().timeZone);
  return (
    <>
      <Stack row wrap gap="sm" align="flex-start">
        {(['date', 'time'] as const).map(mode => (
          <Stack key={mode} style={styles[mode]}>
            <Bound control={form.control} name={mode}>
              {field => <DateTimeField {...field} mode={mode} label={t(`editor.${mode}`)} />}
            </Bound>
          </Stack>
        ))}
      </Stack>
      <TeamTimeNote at={kickOff ?? now} />
      {isNew && kickOff !== null && kickOff < now && (
        <IconLine icon="history" tone="warning" text={t('editor.inThePast')} />
      )}
      {isNew && <RepeatField form={form} firstDate={kickOff && date} />}
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 145 },
  time: { flexGrow: 1, flexBasis: 135 },
});
