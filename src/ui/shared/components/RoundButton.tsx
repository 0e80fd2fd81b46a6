import { themedStyles } from '../theme/theme';
import { RADIUS, TOUCH_SIZE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type RoundButtonProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
  disabled?: boolean;
};

export function RoundButton({ icon, label, onPress, isPrimary, disabled }: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <Icon name={icon} tone={isPrimary ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  primary: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
