import { View } from 'react-native';

import { themedStyles } from '../theme/theme';
import { SPACE, TOUCH_SIZE } from '../theme/tokens';
import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SubTabs<Value extends string>({
  label,
  options,
  value: open,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map(({ value, label: name }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === open}
          onPress={() => onChange(value)}
          style={[styles.tab, value === open && styles.open]}
        >
          <Text variant="row" tone={value === open ? 'text' : 'secondary'}>
            {name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.xl,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  tab: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  open: { borderColor: palette.accent },
}));
