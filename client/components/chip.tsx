import {
  Children,
  createContext,
  isValidElement,
  use,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const HasFixedWidthContext = createContext(false);

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isDisabled,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const hasFixedWidth = use(HasFixedWidthContext);
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        hasFixedWidth && styles.narrow,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={hasFixedWidth ? 12 : 16} color={color} />}
      <Text weight="medium" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays chips out in `columnCount` equal columns, or wraps them at their own widths. */
export function ChipGrid({
  columnCount,
  children,
}: PropsWithChildren<{ columnCount?: number }>): ReactNode {
  const styles = useStyles();
  if (!columnCount)
    return (
      <Row canWrap gap={spacing.small}>
        {children}
      </Row>
    );

  return (
    <HasFixedWidthContext value>
      <View style={styles.grid}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((chip) => (
            <View
              key={chip.key}
              style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
            >
              {chip}
            </View>
          ))}
      </View>
    </HasFixedWidthContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  narrow: { flexGrow: 1, gap: 3, paddingHorizontal: 0 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tiny },
  cell: { padding: spacing.tiny },
}));
