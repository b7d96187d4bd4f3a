import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components';
import { createStyles, sizes, spacing } from '@/theme';

import type { TabName } from './tab-names';

const tabIcons: Record<TabName, IconName> = {
  Today: 'home',
  Calendar: 'calendar',
  Clients: 'users',
  Register: 'shopping-bag',
  More: 'menu',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab({ key, name }: { key: string; name: string }): void {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.small) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon name={tabIcons[name]} size={24} color={color} />
            <Text
              preset="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: 130,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingTop: spacing.small,
  },
}));
