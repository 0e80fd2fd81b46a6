import { themedStyles } from '../theme/theme';
import { RADIUS, SPACE, TOUCH_SIZE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `isChosen` it is a checkbox; without, a button, such as a suggestion. */
type PillProps = { label: string; icon?: IconName; isChosen?: boolean; onPress(): void };

export function Pill({ label, icon, isChosen, onPress }: PillProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isChosen === undefined ? 'button' : 'checkbox'}
      aria-checked={isChosen}
      onPress={() => onPress()}
      style={[styles.pill, isChosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={18} tone={isChosen ? 'onAccent' : 'accent'} />}
      <Text variant="meta" tone={isChosen ? 'onAccent' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  pill: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
  label: { flexShrink: 1 },
}));
