import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Icon } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import type { TabRoutes } from '@ui/shared/navigation/routes';
import { themedStyles } from '@ui/shared/theme/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const ICONS = {
  Home: 'home-variant',
  Calendar: 'calendar-month',
  Stats: 'chart-box',
  Team: 'account-group',
  Settings: 'cog',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {(state.routeNames as (keyof TabRoutes)[]).map((name, index) => {
        const isOpen = index === state.index;
        const tone = isOpen ? 'accent' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isOpen}
            onPress={() => navigation.navigate(name, state.routes[index]?.params)}
            style={styles.tab}
          >
            <Icon name={isOpen ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={tone} />
            <Text variant="badge" tone={tone} maxFontSizeMultiplier={1.1} style={styles.label}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  // A long label takes room from the short ones.
  tab: {
    flexGrow: 1,
    minWidth: '17%',
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11 },
}));
