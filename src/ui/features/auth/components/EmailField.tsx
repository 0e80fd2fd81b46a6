import { BoundText, type BoundTextProps } from '@ui/shared/forms/Bound';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export function EmailField<Values extends FieldValues, Output>(
  field: Omit<BoundTextProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation('auth');
  return (
    <BoundText
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
