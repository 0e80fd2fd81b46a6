import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** The base of everything that can be tapped: a role, and feedback when pressed. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
