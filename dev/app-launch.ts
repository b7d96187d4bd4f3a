import type { InitialState } from '@react-navigation/native';

import type { RouteName } from '../client/navigation/param-lists';
import { isTabName } from '../client/navigation/tab-names';
import type { KeyValueStorage } from '../client/services/device/storage';

/** The tab or screen on which a flow test or a screenshot starts the signed-in app. */
export interface StartRoute {
  name: RouteName;
  params?: object;
}

export function createInitialState(route: StartRoute): InitialState {
  if (isTabName(route.name)) return { routes: [{ name: 'Tabs', state: { routes: [route] } }] };
  return { routes: [{ name: 'Tabs' }, route] };
}

/** Stores `token` as the app does, so that it starts signed in. */
export function storeSessionToken(secureStorage: KeyValueStorage, token: string): Promise<void> {
  return secureStorage.setItem('kavua.session', JSON.stringify({ token: JSON.stringify(token) }));
}
