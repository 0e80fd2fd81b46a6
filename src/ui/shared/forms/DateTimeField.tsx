import type { DateTimeInputProps } from '@domain/device';
import { formatsFor } from '@turnout/core/wording/formats';

import { useDevice } from '../hooks/useRuntime';
import { useLocale } from '../i18n/useFormats';
import { usePalette, useScheme } from '../theme/theme';
import { TYPE } from '../theme/tokens';
import { Field, type FieldProps } from './Field';

type DateTimeFieldProps = FieldProps & Pick<DateTimeInputProps, 'mode' | 'value' | 'onChange'>;

export function DateTimeField({ label, hint, error, mode, value, onChange }: DateTimeFieldProps) {
  const { DateTimeInput } = useDevice();
  const { locale, hour12 } = useLocale();
  const textStyle = { ...TYPE.input, color: usePalette().text };
  const scheme = useScheme();
  const formats = formatsFor({ locale, hour12, timeZone: 'UTC' });
  const text =
    value && (mode === 'date' ? formats.date(value) : formats.time(`2000-01-01T${value}:00Z`));
  return (
    <Field label={label} hint={hint} error={error}>
      <DateTimeInput {...{ label, mode, value, onChange, text, textStyle, scheme, locale }} />
    </Field>
  );
}
