import type { InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RootNavigator } from '@/navigation/root-navigator';
import type { Environment } from '@/services/environment';

import { AppProviders } from './app-providers';

interface AppRootProps extends Environment {
  /** The screens that a signed-in user starts on. The default is the Calendar tab. */
  initialState?: InitialState;
}

export function AppRoot({ initialState, ...environment }: AppRootProps): ReactNode {
  return (
    <AppProviders {...environment}>
      <RootNavigator initialState={initialState} />
    </AppProviders>
  );
}
