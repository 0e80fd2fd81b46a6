import { SPORT_TRAITS } from '@turnout/core/model/sports';
import { Pill } from '@ui/shared/components/Pill';
import { Stack } from '@ui/shared/components/Stack';
import { TextField, type TextFieldProps } from '@ui/shared/forms/TextField';
import { useTeam } from '@ui/shared/hooks/useTeam';
import { useTranslation } from 'react-i18next';

/** Free text, with the sport's usual positions a tap away. */
export function PositionField(field: Pick<TextFieldProps, 'value' | 'onChange' | 'error'>) {
  const { t } = useTranslation(['roster', 'terms']);
  const usual = SPORT_TRAITS[useTeam().sport].positions.map(key => t(`terms:position.${key}`));
  return (
    <Stack gap="sm">
      <TextField label={t('editor.position')} {...field} />
      <Stack row wrap gap="sm">
        {usual.map(position => (
          <Pill
            key={position}
            label={position}
            isChosen={position === field.value}
            onPress={() => field.onChange(position === field.value ? '' : position)}
          />
        ))}
      </Stack>
    </Stack>
  );
}
