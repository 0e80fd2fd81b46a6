import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '@ui/features/calendar/screens/CalendarScreen';
import { HomeScreen } from '@ui/features/home/screens/HomeScreen';
import { TeamScreen } from '@ui/features/roster/screens/TeamScreen';
import { SettingsScreen } from '@ui/features/settings/screens/SettingsScreen';
import { StatsScreen } from '@ui/features/stats/screens/StatsScreen';
import type { TabRoutes } from '@ui/shared/navigation/routes';

import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function OpenTeamTabs() {
  return (
    <Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      <Screen name="Home" getComponent={() => HomeScreen} />
      <Screen name="Calendar" getComponent={() => CalendarScreen} />
      <Screen name="Stats" getComponent={() => StatsScreen} />
      <Screen name="Team" getComponent={() => TeamScreen} />
      <Screen name="Settings" getComponent={() => SettingsScreen} />
    </Navigator>
  );
}
