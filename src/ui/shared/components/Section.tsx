import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../theme/tokens';
import { Stack } from './Stack';
import { Text } from './Text';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Stack gap="sm" style={styles.section}>
      <Stack row wrap gap="sm" justify="space-between">
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {action}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.xs }, title: { maxWidth: '100%' } });
