import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { SPACE } from '../theme/tokens';

type FieldButtonProps = ComponentProps<typeof Touchable> & { text?: string; icon: IconName };

/** Fills a `Field` whose value is chosen in a sheet. */
export function FieldButton({ text, icon, ...button }: FieldButtonProps) {
  return (
    <Touchable style={styles.button} {...button}>
      <Stack grow>
        <Text variant="input">{text}</Text>
      </Stack>
      <Icon name={icon} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
});
