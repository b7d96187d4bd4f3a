import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/app/root/app-root';

import { createInitialState, storeSessionToken } from '../app-launch';
import { readLaunchOptions } from './launch-options';
import { createPreviewDevice } from './stand-ins/preview-device';
import { DirectionView } from './stand-ins/preview-locale';

const options = readLaunchOptions(window.location.href);
const device = createPreviewDevice(options);
const serverUrl =
  options.serverUrl ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${window.location.hostname}:8080`;

function PreviewRoot(): ReactNode {
  return (
    <DirectionView>
      <AppRoot
        device={device}
        serverUrl={serverUrl}
        initialState={options.route && createInitialState(options.route)}
      />
    </DirectionView>
  );
}

if (options.token) void storeSessionToken(device.secureStorage, options.token);
registerRootComponent(PreviewRoot);
