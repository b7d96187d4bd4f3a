import './polyfills';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { AppRoot } from '@/app/root/app-root';
import { getServerUrl } from '@/services/api/server-url';
import { nativeDevice } from '@/services/device/native/native-device';

const serverUrl = getServerUrl();

void preventAutoHideAsync();
registerRootComponent(() => createElement(AppRoot, { device: nativeDevice, serverUrl }));
