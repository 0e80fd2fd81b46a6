import type { DateTimeInputProps } from '@domain/device';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

export function DateTimeInput({
  mode,
  value,
  onChange,
  label,
  text,
  textStyle,
  scheme,
  locale,
}: DateTimeInputProps) {
  // The value is in no zone. Picking in UTC keeps the phone's own zone out of it.
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange(_event: unknown, picked: Date) {
      const iso = picked.toISOString();
      onChange(mode === 'date' ? iso.slice(0, 10) : iso.slice(11, 16));
    },
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        themeVariant={scheme}
        locale={locale}
        style={styles.compact}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      android_ripple={{ color: `${textStyle.color}22` }}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={styles.opener}
    >
      <Text style={textStyle}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'center' },
  opener: { flex: 1, justifyContent: 'center', padding: 12 },
});
