import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

/** Nearly every measure in artwork is used once or computed, so styles are given as props. */
type BoxProps = ViewStyle & { children?: ReactNode };

/** A column, with its children in the middle. */
export function Box({ children, ...style }: BoxProps) {
  return <View style={[styles.centered, style]}>{children}</View>;
}

export function Line(props: BoxProps) {
  return <Box flexDirection="row" {...props} />;
}

/** A box at a place of its own, over what came before it. */
export function Layer(props: BoxProps) {
  return <Box position="absolute" {...props} />;
}

/** A layer over all of its parent, with its children spread from top to bottom. */
export function Page(props: BoxProps) {
  return <Layer top={0} right={0} bottom={0} left={0} justifyContent="space-between" {...props} />;
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
