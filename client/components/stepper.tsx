import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

interface StepperProps {
  /** Names the buttons for screen readers: "Increase {label}". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
}

export function Stepper({ label, value, onChange, min, max, step = 1 }: StepperProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap={4}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text preset="label" aria-live="polite" isCentered style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32, fontVariant: ['tabular-nums'] } });
