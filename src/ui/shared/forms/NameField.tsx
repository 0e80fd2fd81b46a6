import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BoundText, type BoundTextProps } from './Bound';

/** The user's own name. */
export function NameField<Values extends FieldValues, Output>(
  field: Omit<BoundTextProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation('auth');
  return (
    <BoundText
      label={t('name')}
      hint={t('nameHint')}
      autoComplete="name"
      autoCapitalize="words"
      {...field}
    />
  );
}
