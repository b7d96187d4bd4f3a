import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import type { Direction } from '@/services/device/locale';
import { useTheme } from '@/theme';

import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { FieldFrame, type FieldProps } from './field-frame';
import { useFieldStyles } from './field-styles';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A unit before the text, such as ₪. */
  prefix?: string;
  /** An `IconButton` at the end of the field. */
  action?: ReactNode;
  /** For phones, emails and links, which read left-to-right in Hebrew too. */
  isLeftToRight?: boolean;
  /** For text in a language other than that of the app. */
  textDirection?: Direction;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isFlexible,
  style,
  icon,
  prefix,
  action,
  isLeftToRight,
  textDirection,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, isFlexible, style }}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputProps.editable === false && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        {prefix ? (
          <Text aria-hidden preset="control" color="textSecondary">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            isLeftToRight && styles.leftToRightInput,
            textDirection && styles[textDirection],
          ]}
        />
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
    </FieldFrame>
  );
}
