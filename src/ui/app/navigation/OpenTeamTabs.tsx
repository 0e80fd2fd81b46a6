import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '@ui/features/calendar/screens/CalendarScreen';
import { HomeScreen } from '@ui/features/home/screens/HomeScreen';
import { TeamScreen } from '@ui/features/roster/screens/TeamScreen';
import { SettingsScreen } from '@ui/features/settings/screens/SettingsScreen';
import { StatsScreen } from '@ui/features/stats/screens/StatsScreen';
import type { TabRoutes } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';

import { useIdleSteps } from '../hooks/useIdleSteps';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderScene = ({ children }: { children: ReactNode }) => <TabScene>{children}</TabScene>;

/** Home is drawn first. The other tabs are then mounted one by one, ahead of their first tap. */
export function OpenTeamTabs() {
  const step = useIdleSteps(4);
  return (
    <Navigator
      tabBar={renderTabBar}
      screenLayout={renderScene}
      screenOptions={{ headerShown: false }}
    >
      <Screen name="Home" getComponent={() => HomeScreen} />
      <Screen name="Calendar" getComponent={() => CalendarScreen} options={{ lazy: step < 1 }} />
      <Screen name="Stats" getComponent={() => StatsScreen} options={{ lazy: step < 2 }} />
      <Screen name="Team" getComponent={() => TeamScreen} options={{ lazy: step < 3 }} />
      <Screen name="Settings" getComponent={() => SettingsScreen} options={{ lazy: step < 4 }} />
    </Navigator>
  );
}
