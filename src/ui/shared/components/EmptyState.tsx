import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

/** The children are the next action. */
type EmptyStateProps = { icon: IconName; title: string; message?: string; children?: ReactNode };

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} tone="accentOnInset" />
      </View>
      <Stack gap="xs">
        <Text role="heading" variant="cardTitle" centered>
          {title}
        </Text>
        {!!message && (
          <Text tone="secondary" centered>
            {message}
          </Text>
        )}
      </Stack>
      {children}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: { paddingVertical: SPACE.xl },
  disc: {
    alignSelf: 'center',
    padding: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.inset,
  },
}));
