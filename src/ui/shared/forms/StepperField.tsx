import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { RADIUS, SPACE } from '../theme/tokens';
import { FieldNote, type FieldProps } from './Field';
import { Stepper } from './Stepper';

export function StepperField({
  hint,
  error,
  ...stepper
}: FieldProps & ComponentProps<typeof Stepper>) {
  return (
    <Stack gap="xs">
      <Card style={styles.card}>
        <Stack row wrap gap="xs" justify="space-between">
          <Text variant="row" style={styles.label}>
            {stepper.label}
          </Text>
          <Stepper {...stepper} />
        </Stack>
      </Card>
      <FieldNote hint={hint} error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm, paddingLeft: SPACE.md, borderRadius: RADIUS.control },
  label: { maxWidth: '100%' },
});
