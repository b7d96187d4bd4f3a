import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { createRequiredContext } from '@/hooks/create-required-context';

import type { RootParamList, RouteName, RouteParams } from './param-lists';
import { isTabName } from './tab-names';

type AppNavigation = NativeStackNavigationProp<RootParamList>;

export const [AvailableRoutesContext, useAvailableRoutes] =
  createRequiredContext<Set<RouteName>>('AvailableRoutesContext');

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns a function that reports whether a screen or tab is registered and permitted. */
export function useCanOpenRoute(): (name: RouteName) => boolean {
  const availableRoutes = useAvailableRoutes();
  return (name) => availableRoutes.has(name);
}

/** Returns a function that opens a screen, or closes every screen and selects a tab. */
export function useOpenRoute(): <Name extends RouteName>(
  name: Name,
  params?: RouteParams[Name],
) => void {
  const navigation = useAppNavigation();

  return (name, params) =>
    navigation.dispatch(
      isTabName(name)
        ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
        : CommonActions.navigate(name, params),
    );
}
