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
      <Stack row gap="sm">
        <Stack grow>
          <Text role="heading" variant="section">
            {title}
          </Text>
        </Stack>
        {action}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.xs } });
