import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type PressableProps } from 'react-native';

import { usePalette } from '../theme/theme';
import { SPACE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type RowProps = Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> & {
  title: string;
  detail?: string;
  /** The current setting, at the row's end. */
  value?: string;
  /** A chip beside the title, or under a long one. */
  badge?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** In place of the chevron that a pressable row ends with; null for nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress?(): void;
};

export function Row({
  title,
  detail,
  value,
  badge,
  icon,
  leading,
  trailing,
  isDestructive,
  isBusy,
  onPress,
  ...access
}: RowProps) {
  const { accent } = usePalette();
  const chevron = onPress && <Icon name="chevron-right" tone="secondary" />;
  const ending = trailing === undefined ? chevron : trailing;
  const content = (
    <>
      {icon ? <Icon name={icon} size={24} tone={isDestructive ? 'danger' : 'accent'} /> : leading}
      <Stack grow>
        <Stack row wrap justify="space-between" style={styles.heading}>
          <Text variant="row" tone={isDestructive ? 'danger' : 'text'} style={styles.text}>
            {title}
          </Text>
          {!!value && (
            <Text variant="meta" tone="secondary" style={styles.text}>
              {value}
            </Text>
          )}
          {badge}
        </Stack>
        {!!detail && (
          <Text variant="meta" tone="secondary">
            {detail}
          </Text>
        )}
      </Stack>
      {isBusy ? <ActivityIndicator aria-hidden color={accent} /> : ending}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...access}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  heading: { columnGap: SPACE.sm },
  text: { maxWidth: '100%' },
});
