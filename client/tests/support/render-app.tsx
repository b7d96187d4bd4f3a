import { render, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Dimensions, View } from 'react-native';

import type { Language } from '@kavua/common/language';
import { AppProviders } from '@/app/root/app-providers';
import { AppRoot } from '@/app/root/app-root';
import { OverlayHost } from '@/components/overlay/overlay-host';

import { createInitialState, storeSessionToken, type StartRoute } from '../../../dev/app-launch';
import { createFakeDevice, type FakeDevice } from './fakes/fake-device';

const phoneSize = { width: 390, height: 844 };
const tabletSize = { width: 1180, height: 820 };

interface RenderOptions {
  language?: Language;
  isTablet?: boolean;
  isConnected?: boolean;
  /** Pass one to configure its fakes before the app starts. */
  device?: FakeDevice;
}

interface RenderAppOptions extends RenderOptions {
  server: { url: string };
  /** The signed-in user. Without one the app starts on Sign in. */
  user?: { token?: string };
  route?: StartRoute;
}

interface RenderedApp {
  device: FakeDevice;
  /** Unmounts the app and starts it again on the same device, with what it has stored. */
  restart: (options?: Pick<RenderAppOptions, 'isConnected' | 'route'>) => Promise<RenderedApp>;
}

function prepareDevice({
  language = 'en',
  isTablet,
  isConnected = true,
  device = createFakeDevice(),
}: RenderOptions): FakeDevice {
  const size = { ...(isTablet ? tabletSize : phoneSize), scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  device.locale.language = language;
  device.connectivity.setConnected(isConnected);
  return device;
}

/** Starts the whole app. Its screens load asynchronously, so query them with `findBy`. */
export async function renderApp({
  user,
  route,
  ...options
}: RenderAppOptions): Promise<RenderedApp> {
  const device = prepareDevice(options);
  if (user?.token) await storeSessionToken(device.secureStorage, user.token);
  const { unmount } = render(
    <AppRoot
      device={device}
      serverUrl={options.server.url}
      initialState={route && createInitialState(route)}
    />,
  );

  return {
    device,
    restart: (restartOptions) => {
      unmount();
      return renderApp({ ...options, ...restartOptions, device });
    },
  };
}

/** Renders a component that needs no server, business or navigator. */
export async function renderComponent(
  element: ReactNode,
  options: RenderOptions = {},
): Promise<{ device: FakeDevice }> {
  const device = prepareDevice(options);
  render(
    <AppProviders device={device} serverUrl="">
      <OverlayHost>
        <View testID="component-root">{element}</View>
      </OverlayHost>
    </AppProviders>,
  );
  await waitFor(() => screen.getByTestId('component-root'));
  return { device };
}
