import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { themedStyles } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

export type FieldProps = { label: string; hint?: string; error?: string };

/** The line under a field: its error, or else its hint. */
export function FieldNote({ hint, error }: Omit<FieldProps, 'label'>) {
  if (!error)
    return (
      !!hint && (
        <Text variant="meta" tone="secondary">
          {hint}
        </Text>
      )
    );
  return (
    <Text key="error" role="alert" aria-live="polite" variant="meta" tone="danger">
      {error}
    </Text>
  );
}

/** The label, outline and error line around any input. */
export function Field({
  label,
  hint,
  error,
  isFocused,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text variant="meta">{label}</Text>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.wrong]}>
        {children}
      </View>
      <FieldNote hint={hint} error={error} />
    </Stack>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: {
    borderColor: palette.accent,
    outlineColor: palette.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  wrong: { borderColor: palette.danger, outlineColor: palette.danger },
}));
