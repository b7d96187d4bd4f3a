import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing, useIsNarrow, type ToneName } from '@/theme';

import { Icon, IconCircle, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown in a circle of `tone`. Use `leading` for anything else. */
  icon?: IconName;
  tone?: ToneName;
  leading?: ReactNode;
  /** Omits `icon` and `leading` in a narrow window, to leave the text room beside a wide `action`. */
  isLeadingOptional?: boolean;
  /** Emphasized text at the end, such as a price. */
  value?: string;
  /** Static content at the end, such as a `Badge`. */
  trailing?: ReactNode;
  /** A control at the end. It stays outside the row's own touch target. */
  action?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row with nothing else at its end. */
  hasChevron?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  isLeadingOptional,
  value,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !value && !trailing && !action,
  isSelected,
  isDisabled,
  isDestructive,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const showsLeading = !(isNarrow && isLeadingOptional);
  const titleColor = isSelected ? 'primary' : 'text';
  const subtitleColor = isSelected ? 'textOnMuted' : 'textSecondary';
  const content = (
    <>
      {showsLeading && icon && <IconCircle name={icon} tone={isDestructive ? 'danger' : tone} />}
      {showsLeading && leading}
      <View style={styles.texts}>
        <Text preset="label" color={isDestructive ? 'danger' : titleColor} numberOfLines={4}>
          {title}
        </Text>
        {subtitle ? (
          <Text preset="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? <Text preset="label">{value}</Text> : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {isSelected && <View style={styles.highlight} />}
      {onPress ? (
        <Touchable
          aria-selected={isSelected}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.content, isDisabled && styles.disabled]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  highlight: {
    position: 'absolute',
    top: spacing.tiny,
    bottom: spacing.tiny,
    start: -spacing.small,
    end: -spacing.small,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    borderRadius: radii.chip,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1 },
  disabled: { opacity: 0.4 },
}));
