import type { InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { authRoutes } from '@/app/auth/auth-routes';
import { noBusinessScreens, unfinishedSetupScreens } from '@/app/setup/setup-routes';
import { BusinessContext } from '@/hooks/use-business';
import { SessionContext, useHasPermission } from '@/hooks/use-session';
import { useGetBusinessQuery, useGetSessionQuery } from '@/services/api/generated/api';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/session-slice';

import { LaunchScreen } from './launch-screen';
import { SignedInNavigator } from './signed-in-navigator';
import { StackNavigator } from './stack-navigator';

interface NavigatorProps {
  initialState?: InitialState;
}

/** Selects the screens for the user's state: signed out, no business, in Setup or signed in. */
export function RootNavigator({ initialState }: NavigatorProps): ReactNode {
  const token = useAppSelector(selectToken);
  if (!token) return <StackNavigator screens={authRoutes.screens} />;
  return <SessionNavigator key={token} initialState={initialState} />;
}

function SessionNavigator({ initialState }: NavigatorProps): ReactNode {
  const sessionQuery = useGetSessionQuery();
  const session = sessionQuery.currentData;
  if (!session) return <LaunchScreen query={sessionQuery} />;

  return (
    <SessionContext value={session}>
      {session.membership ? (
        <BusinessNavigator key={session.membership.businessId} initialState={initialState} />
      ) : (
        <StackNavigator screens={noBusinessScreens} />
      )}
    </SessionContext>
  );
}

function BusinessNavigator({ initialState }: NavigatorProps): ReactNode {
  const canEditSettings = useHasPermission('settings');
  const businessQuery = useGetBusinessQuery();
  const business = businessQuery.currentData;
  if (!business) return <LaunchScreen query={businessQuery} />;

  return (
    <BusinessContext value={business}>
      {business.setupStep !== 'done' && canEditSettings ? (
        <StackNavigator screens={unfinishedSetupScreens} />
      ) : (
        <SignedInNavigator initialState={initialState} />
      )}
    </BusinessContext>
  );
}
