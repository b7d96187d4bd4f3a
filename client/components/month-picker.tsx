import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getMonthStart,
  listMonthWeeks,
  shiftMonth,
  type LocalDate,
} from '@kavua/common/local-date';
import { useToday } from '@/hooks/use-clock';
import { useFormatters } from '@/hooks/use-formatters';
import { createStyles, radii, sizes, spacing } from '@/theme';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface MonthPickerProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

/** A month grid for choosing a date. */
export function MonthPicker({
  value,
  onChange,
  minDate = '0000-01-01',
  maxDate = '9999-12-31',
}: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [month, setMonth] = useState(getMonthStart(value));
  const weeks = listMonthWeeks(month);

  function renderDay(date: LocalDate): ReactNode {
    if (getMonthStart(date) !== month) return <View key={date} style={styles.day} />;
    const isSelected = date === value;
    const isDisabled = date < minDate || date > maxDate;
    return (
      <Touchable
        key={date}
        aria-label={formatDate(date, 'weekdayMonthDay')}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onChange(date)}
        style={[
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        <Text
          preset="control"
          weight={isSelected || date === today ? 'bold' : 'medium'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {formatDate(date, 'day')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column gap={spacing.small}>
      <Row gap={spacing.tiny}>
        <Text role="heading" preset="subheading" style={styles.flexible}>
          {formatDate(month, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          isDisabled={month <= minDate}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          isDisabled={shiftMonth(month, 1) > maxDate}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {weeks[0].map((date) => (
          <Text
            key={date}
            preset="caption"
            isCentered
            maxFontSizeMultiplier={1.4}
            style={styles.flexible}
          >
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </Row>
      <View style={styles.weeks}>
        {weeks.map((week) => (
          <Row key={week[0]} gap={0}>
            {week.map(renderDay)}
          </Row>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  flexible: { flex: 1 },
  // Room for six weeks, so that the month buttons do not move between months.
  weeks: { minHeight: 6 * sizes.touchTarget },
  day: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  today: { borderColor: colors.primaryBorder, backgroundColor: colors.primaryTint },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
}));
