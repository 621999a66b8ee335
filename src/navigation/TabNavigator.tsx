import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { SwipeGroup } from '../components/SwipeableRow';
import { TabBarContext } from '../context/TabBarContext';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { QueueScreen } from '../screens/queue/QueueScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;
const renderNothing = (): null => null;

export function TabNavigator(): ReactElement {
  const [isTabBarHidden, setIsTabBarHidden] = useState(false);
  return (
    <TabBarContext value={setIsTabBarHidden}>
      <SwipeGroup>
        <Tab.Navigator
          screenOptions={{ headerShown: false }}
          tabBar={isTabBarHidden ? renderNothing : renderTabBar}
        >
          <Tab.Screen name="Library" component={LibraryScreen} />
          <Tab.Screen name="Queue" component={QueueScreen} />
          <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
      </SwipeGroup>
    </TabBarContext>
  );
}
