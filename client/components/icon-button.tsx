import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, type ToneName } from '@/theme';

import { Icon, IconCircle, type IconName } from './icon';
import { Touchable } from './touchable';
import { useIsUnavailable, type AvailabilityProps } from './use-is-unavailable';

export interface IconButtonProps extends AvailabilityProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: ToneName | 'primary';
}

/** A round button. `label` is its accessible name, and `isPlain` omits the circle. */
export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isPlain,
  isDisabled,
  requiresConnection,
}: IconButtonProps & { isPlain?: boolean }): ReactNode {
  const isUnavailable = useIsUnavailable({ isDisabled, requiresConnection });

  return (
    <Touchable
      aria-label={label}
      disabled={isUnavailable}
      onPress={onPress}
      style={[styles.button, isUnavailable && styles.disabled]}
    >
      {isPlain ? <Icon name={icon} size={22} /> : <IconCircle name={icon} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
