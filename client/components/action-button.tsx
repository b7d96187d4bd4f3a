import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

import { IconCircle } from './icon';
import type { IconButtonProps } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsUnavailable } from './use-is-unavailable';

/** A round button above its label. Several in a `Row` share its width. */
export function ActionButton({
  icon,
  label,
  onPress,
  tone,
  isDisabled,
  requiresConnection,
}: IconButtonProps): ReactNode {
  const isUnavailable = useIsUnavailable({ isDisabled, requiresConnection });

  return (
    <Touchable
      aria-label={label}
      disabled={isUnavailable}
      onPress={onPress}
      style={[styles.button, isUnavailable && styles.disabled]}
    >
      <IconCircle name={icon} tone={tone} size={sizes.touchTarget} />
      <Text
        preset="caption"
        weight="medium"
        color="text"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'flex-start', alignItems: 'center', gap: 6 },
  label: { marginHorizontal: -6 },
  disabled: { opacity: 0.4 },
});
