import type { DateTimeInputProps } from '@domain/device';

const BARE = { flex: 1, minWidth: 0, padding: 12, border: 0, outline: 0, background: 'none' };

export function DateTimeInput({
  mode,
  value,
  onChange,
  label,
  textStyle,
  scheme,
}: DateTimeInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max="9999-12-31"
      onChange={event => onChange(event.target.value)}
      style={{ ...BARE, ...textStyle, colorScheme: scheme }}
    />
  );
}
