import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { shiftDate } from '@kavua/common/local-date';
import { Column, DateField, IconButton, Row, SegmentedControl, Text } from '@/components';
import { useToday } from '@/hooks';
import { spacing } from '@/theme';

import { getPeriod, periodUnits, type Period, type PeriodUnit } from './report-period';
import { useFormatPeriod } from './use-format-period';

export interface PeriodSelection {
  unit: PeriodUnit;
  period: Period;
}

interface PeriodPickerProps {
  value: PeriodSelection;
  onChange: (value: PeriodSelection) => void;
}

/** Moves the other end along when one end passes it, so the period is never reversed. */
function CustomPeriodFields({
  period: { from, to },
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Row canWrap align="flex-start">
      <DateField
        isFlexible
        label={t('reports.from')}
        value={from}
        onChange={(date) => onChange({ from: date, to: date > to ? date : to })}
      />
      <DateField
        isFlexible
        label={t('reports.to')}
        value={to}
        onChange={(date) => onChange({ from: date < from ? date : from, to: date })}
      />
    </Row>
  );
}

export function PeriodPicker({ value: { unit, period }, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatPeriod = useFormatPeriod();

  function selectUnit(nextUnit: PeriodUnit, date = today): void {
    onChange({
      unit: nextUnit,
      period: nextUnit === 'custom' ? period : getPeriod(nextUnit, date),
    });
  }

  return (
    <Column gap={unit === 'custom' ? spacing.gap : spacing.tiny}>
      <SegmentedControl
        options={periodUnits.map((value) => ({ value, label: t(`reports.units.${value}`) }))}
        value={unit}
        onChange={selectUnit}
      />
      {unit === 'custom' ? (
        <CustomPeriodFields
          period={period}
          onChange={(nextPeriod) => onChange({ unit, period: nextPeriod })}
        />
      ) : (
        <Row style={styles.stepper}>
          <IconButton
            isPlain
            icon="chevron-left"
            label={t('reports.previousPeriod')}
            onPress={() => selectUnit(unit, shiftDate(period.from, -1))}
          />
          <Text role="heading" preset="subheading" isCentered style={{ flex: 1 }}>
            {formatPeriod(period)}
          </Text>
          <IconButton
            isPlain
            icon="chevron-right"
            label={t('reports.nextPeriod')}
            isDisabled={period.to >= today}
            onPress={() => selectUnit(unit, shiftDate(period.to, 1))}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stepper: { width: '100%', maxWidth: 400, alignSelf: 'center', marginBottom: -spacing.small },
});
