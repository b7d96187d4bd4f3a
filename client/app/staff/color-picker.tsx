import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { staffColors } from '@kavua/common/design-tokens';
import { Icon, Row, Touchable } from '@/components';
import { FieldFrame } from '@/components/form/field-frame';
import type { StaffColor } from '@/services/api/generated/api';
import { spacing, useTheme } from '@/theme';

import { styles } from './color-picker-styles';

interface ColorPickerProps {
  value: StaffColor;
  onChange: (color: StaffColor) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const { t } = useTranslation();
  const { getTone } = useTheme();

  function renderSwatch(color: StaffColor): ReactNode {
    const { background, accent } = getTone(color);
    const isSelected = color === value;
    return (
      <Touchable
        key={color}
        role="radio"
        aria-label={t(`staff.colors.${color}`)}
        aria-checked={isSelected}
        onPress={() => onChange(color)}
        style={[
          styles.swatch,
          { backgroundColor: background, borderColor: isSelected ? accent : background },
        ]}
      >
        {isSelected ? (
          <Icon name="check" tone={color} />
        ) : (
          <View style={[styles.dot, { backgroundColor: accent }]} />
        )}
      </Touchable>
    );
  }

  return (
    <FieldFrame label={t('staff.color')}>
      <Row role="radiogroup" aria-label={t('staff.color')} gap={spacing.small} canWrap>
        {staffColors.map(renderSwatch)}
      </Row>
    </FieldFrame>
  );
}
