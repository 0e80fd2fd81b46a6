import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACE } from '../theme/tokens';

type StackProps = ViewProps & {
  /** Side by side and centred, rather than one under another. */
  row?: boolean;
  gap?: keyof typeof SPACE;
  /** Takes the room that is left. */
  grow?: boolean;
  wrap?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
};

export function Stack({
  row,
  gap,
  grow,
  wrap,
  align = row ? 'center' : 'stretch',
  justify,
  style,
  ...rest
}: StackProps) {
  const layout = { gap: gap && SPACE[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      style={[layout, row && styles.row, grow && styles.grow, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
