import { ActivityIndicator, StyleSheet, type PressableProps } from 'react-native';

import { usePalette } from '../theme/theme';
import { RADIUS, SPACE, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Look = { fill?: Tone; edge?: Tone; text: Tone; icon: Tone };
type Kind = 'primary' | 'secondary' | 'quiet' | 'danger' | 'quietDanger';

const LOOKS: Record<Kind, Look> = {
  primary: { fill: 'accent', edge: 'accent', text: 'onAccent', icon: 'onAccent' },
  secondary: { fill: 'card', edge: 'border', text: 'text', icon: 'accent' },
  quiet: { text: 'accent', icon: 'accent' },
  danger: { fill: 'danger', edge: 'danger', text: 'onAccent', icon: 'onAccent' },
  quietDanger: { text: 'danger', icon: 'danger' },
};

type ButtonProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  label: string;
  onPress(): void;
  kind?: Kind;
  icon?: IconName;
  isBusy?: boolean;
  /** Shares a row with the buttons beside it. In a row that wraps, a long label gets its own line. */
  grow?: boolean;
};

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  isBusy,
  grow,
  disabled,
  ...rest
}: ButtonProps) {
  const palette = usePalette();
  const look = LOOKS[kind];
  const colors = {
    backgroundColor: look.fill && palette[look.fill],
    borderColor: look.edge ? palette[look.edge] : 'transparent',
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, colors, !look.edge && styles.bare, grow && styles.grow]}
      {...rest}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[look.icon]} />
      ) : (
        icon && <Icon name={icon} size={19} tone={look.icon} />
      )}
      <Text variant="button" tone={look.text} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  bare: { paddingHorizontal: SPACE.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
