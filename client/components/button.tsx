import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, sizes, spacing, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsUnavailable, type AvailabilityProps } from './use-is-unavailable';

const smallHeight = 36;

const labelColors = {
  primary: 'onPrimary',
  secondary: 'text',
  tinted: 'primary',
  danger: 'onPrimary',
  link: 'primary',
  dangerLink: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends AvailabilityProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  isSmall?: boolean;
  isLoading?: boolean;
  /** Shares the width of a `Row`. */
  isFlexible?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isLoading,
  isDisabled,
  requiresConnection,
  isFlexible,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isUnavailable = useIsUnavailable({ isDisabled, requiresConnection });
  const color = labelColors[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      hitSlop={isSmall ? (sizes.touchTarget - smallHeight) / 2 : undefined}
      onPress={onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        styles[variant],
        isFlexible && styles.flexible,
        isUnavailable && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={isSmall ? 16 : 20} color={color} />}
        <Text
          preset={isSmall ? 'label' : 'subheading'}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.tiny,
    borderRadius: radii.card,
  },
  small: { minHeight: smallHeight, paddingHorizontal: spacing.gap, borderRadius: radii.chip },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tinted: {
    // Short labels in consecutive rows get the same width.
    minWidth: 74,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primaryTint,
  },
  danger: { backgroundColor: colors.danger },
  link: { paddingHorizontal: 0 },
  dangerLink: { paddingHorizontal: 0 },
  flexible: { flex: 1 },
  disabled: { opacity: 0.4 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));
