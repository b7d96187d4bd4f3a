import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { OverlayHost } from '@/components/overlay/overlay-host';
import { useTheme, type Theme } from '@/theme';

import type { ScreenEntry } from './flow-routes';
import type { RootParamList } from './param-lists';

const Stack = createNativeStackNavigator<RootParamList>();

const presentationOptions = {
  modal: { animation: 'slide_from_bottom', animationDuration: 300, gestureEnabled: false },
  sheet: {
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
  },
} satisfies Record<string, NativeStackNavigationOptions>;

function toNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  const { primary, background, surface, text, border, danger } = colors;
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { primary, background, card: surface, text, border, notification: danger },
  };
}

interface StackNavigatorProps {
  screens: ScreenEntry[];
  initialState?: InitialState;
}

export function StackNavigator({ screens, initialState }: StackNavigatorProps): ReactNode {
  const theme = useTheme();
  const sheetNames = screens
    .filter((entry) => entry.presentation === 'sheet')
    .map((entry) => entry.name);

  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      direction={theme.direction}
      initialState={initialState}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
        screenOptions={({ navigation, route }) => {
          // iOS cannot push above a presented route, and would show the screen as a page sheet.
          const { routes } = navigation.getState();
          const routeIndex = routes.findIndex(({ key }) => key === route.key);
          const routesBelow = routeIndex < 0 ? routes : routes.slice(0, routeIndex);
          const isAboveSheet = routesBelow.some(({ name }) => sheetNames.includes(name));
          return { headerShown: false, presentation: isAboveSheet ? 'fullScreenModal' : 'card' };
        }}
      >
        {screens.map(({ name, component, presentation }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={presentation && presentationOptions[presentation]}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
