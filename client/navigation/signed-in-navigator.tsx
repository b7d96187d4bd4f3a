import type { InitialState } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { useMembership } from '@/hooks';

import type { ScreenEntry } from './flow-routes';
import { AvailableRoutesContext } from './navigation-hooks';
import { backgroundTasks, screenEntries, tabEntries } from './signed-in-flows';
import { StackNavigator } from './stack-navigator';
import { TabNavigator } from './tab-navigator';

const tabsEntry: ScreenEntry = { name: 'Tabs', component: TabNavigator };

export function SignedInNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const { permissions } = useMembership();
  const availableRoutes = useMemo(() => {
    const permittedEntries = [...tabEntries, ...screenEntries].filter(
      ({ permission }) => !permission || permissions.includes(permission),
    );
    return new Set(permittedEntries.map((entry) => entry.name));
  }, [permissions]);
  const screens = [tabsEntry, ...screenEntries.filter((entry) => availableRoutes.has(entry.name))];

  return (
    <AvailableRoutesContext value={availableRoutes}>
      {backgroundTasks.map((BackgroundTask, index) => (
        <BackgroundTask key={index} />
      ))}
      <StackNavigator screens={screens} initialState={initialState} />
    </AvailableRoutesContext>
  );
}
