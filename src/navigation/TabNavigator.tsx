import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { strings } from '../i18n';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TrendsScreen } from '../screens/trends/TrendsScreen';
import { DeferredTab } from './DeferredTab';
import type { TabParams } from './routes';
import { SelectedDayProvider } from './selectedDay';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <SelectedDayProvider>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Group
          screenLayout={({ route, children }) => (
            <DeferredTab title={strings.common.tabs[route.name]}>{children}</DeferredTab>
          )}
        >
          <Tab.Screen name="Journal" component={JournalScreen} />
          <Tab.Screen name="Trends" component={TrendsScreen} />
          <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Group>
      </Tab.Navigator>
    </SelectedDayProvider>
  );
}
