import { addEventListener } from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export const nativeConnectivity: Connectivity = {
  // `isConnected` is null while the state is unknown, which must not block requests.
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
