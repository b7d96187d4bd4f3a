import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../text';
import { useFieldStyles } from './field-styles';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shares the width of a `Row`. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" preset="caption" weight="medium" color="danger">
      {message}
    </Text>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  isFlexible,
  style,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const styles = useFieldStyles();

  return (
    <View style={[styles.frame, isFlexible && { flex: 1, alignSelf: 'flex-start' }, style]}>
      {!isLabelHidden && (
        <Text aria-hidden weight="medium">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text preset="caption">{hint}</Text> : null}
    </View>
  );
}
