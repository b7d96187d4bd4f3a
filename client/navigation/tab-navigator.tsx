import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';

import { useCanOpenRoute } from './navigation-hooks';
import type { TabParamList } from './param-lists';
import { tabEntries } from './signed-in-flows';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const canOpenRoute = useCanOpenRoute();
  const availableTabs = tabEntries.filter((entry) => canOpenRoute(entry.name));

  return (
    <Tabs.Navigator
      initialRouteName={canOpenRoute('Calendar') ? 'Calendar' : undefined}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {availableTabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
}
