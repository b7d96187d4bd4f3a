import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../icon';
import { IconButton } from '../icon-button';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { FieldFrame, type FieldProps } from './field-frame';
import { useFieldStyles } from './field-styles';

export interface BasePickerFieldProps extends FieldProps {
  placeholder?: string;
  isDisabled?: boolean;
  /** Shows a Clear button while the field has a value. */
  onClear?: () => void;
}

interface PickerFieldProps extends BasePickerFieldProps {
  valueText: string | undefined;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  isDisabled,
  onPress,
  onClear,
  ...frameProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const canClear = onClear !== undefined && Boolean(valueText);

  return (
    <FieldFrame {...frameProps}>
      <View
        style={[
          styles.box,
          Boolean(frameProps.error) && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        <Touchable
          aria-label={frameProps.label}
          aria-valuetext={valueText}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.pickerTarget}
        >
          <Text
            preset="control"
            color={valueText ? 'text' : 'textSecondary'}
            numberOfLines={2}
            style={styles.pickerText}
          >
            {valueText ?? placeholder ?? t('common.select')}
          </Text>
          {!canClear && <Icon name={icon} size={18} color="textSecondary" />}
        </Touchable>
        {canClear && (
          <View style={styles.action}>
            <IconButton isPlain icon="x" label={t('common.clear')} onPress={onClear} />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
