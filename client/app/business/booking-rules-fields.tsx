import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconCircle, Row, SelectField, Text, type IconName } from '@/components';
import { useFormatters } from '@/hooks';
import type { BookingRules } from '@/services/api/generated/api';
import type { ToneName } from '@/theme';

const minutesPerDay = 24 * 60;

interface Rule {
  name: keyof BookingRules;
  icon: IconName;
  tone: ToneName;
  minutesPerUnit: number;
  presets: number[];
}

const rules: Rule[] = [
  {
    name: 'minLeadMinutes',
    icon: 'clock',
    tone: 'warning',
    minutesPerUnit: 1,
    presets: [0, 30, 60, 120, 240, 720, 1440, 2880],
  },
  {
    name: 'maxAdvanceDays',
    icon: 'calendar',
    tone: 'blue',
    minutesPerUnit: minutesPerDay,
    presets: [7, 14, 30, 60, 90, 180, 365],
  },
  {
    name: 'cancelWindowHours',
    icon: 'repeat',
    tone: 'violet',
    minutesPerUnit: 60,
    presets: [0, 2, 4, 12, 24, 48, 72],
  },
];

function RuleCard({ control, rule }: { control: Control<BookingRules>; rule: Rule }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { field, fieldState } = useController({ control, name: rule.name });
  const title = t(`business.rules.${rule.name}.title`);
  const values = [...new Set([...rule.presets, field.value])].sort(
    (first, second) => first - second,
  );

  function formatPeriod(minutes: number): string {
    if (minutes > minutesPerDay && minutes % minutesPerDay === 0) {
      return t('business.rules.days', { count: minutes / minutesPerDay });
    }
    return minutes % 60 === 0
      ? t('business.rules.hours', { count: minutes / 60 })
      : formatDuration(minutes);
  }

  function formatOption(value: number): string {
    if (value === 0) return t('business.rules.noLimit');
    return t(`business.rules.${rule.name}.option`, {
      period: formatPeriod(value * rule.minutesPerUnit),
    });
  }

  return (
    <Card>
      <Row>
        <IconCircle name={rule.icon} tone={rule.tone} />
        <Column isFlexible gap={0}>
          <Text preset="label">{title}</Text>
          <Text preset="caption">{t(`business.rules.${rule.name}.hint`)}</Text>
        </Column>
      </Row>
      <SelectField
        isLabelHidden
        label={title}
        options={values.map((value) => ({ value, label: formatOption(value) }))}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </Card>
  );
}

export function BookingRulesFields({ control }: { control: Control<BookingRules> }): ReactNode {
  return rules.map((rule) => <RuleCard key={rule.name} control={control} rule={rule} />);
}
