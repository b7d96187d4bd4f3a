import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { isolateLeftToRight } from '@kavua/common/language';
import { getMonthStart, getYear } from '@kavua/common/local-date';
import { Icon, Text, Touchable } from '@/components';
import { useDisclosure, useFormatters, useToday } from '@/hooks';
import { fontSizes, sizes, spacing, useIsTablet } from '@/theme';

import { DateSheet } from './date-sheet';
import { findFittingText } from './layout/block-content';
import type { CalendarNavigation } from './use-calendar-navigation';
import { getWeekRange } from './use-calendar-week';

// The width that a phone's header needs besides the title.
const controlsWidth = 245;

/** The month or the week's dates. A tap opens the month picker. */
export function CalendarTitle({ date, period, setDate }: CalendarNavigation): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { width } = useWindowDimensions();
  const isTablet = useIsTablet();
  const today = useToday();
  const dateSheet = useDisclosure();

  function formatTitle(): string {
    if (period === 'day') {
      return formatDate(date, getYear(date) === getYear(today) ? 'longMonth' : 'monthYear');
    }
    const { from, to } = getWeekRange(date);
    const monthStyle = isTablet ? 'longMonth' : 'month';
    const month = formatDate(from, monthStyle);
    if (getMonthStart(from) !== getMonthStart(to)) return `${month}–${formatDate(to, monthStyle)}`;
    const days = isolateLeftToRight(`${formatDate(from, 'day')}–${formatDate(to, 'day')}`);
    return t('calendar.weekTitle', { month, days });
  }

  const title = formatTitle();
  const isShort = findFittingText([title], width - controlsWidth, fontSizes.title) !== undefined;
  return (
    <>
      <Touchable
        aria-label={`${title}, ${t('calendar.goToDate')}`}
        onPress={dateSheet.open}
        style={styles.button}
      >
        <Text
          preset={isShort ? 'title' : 'subheading'}
          weight="bold"
          numberOfLines={2}
          maxFontSizeMultiplier={1.1}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      <DateSheet
        isOpen={dateSheet.isOpen}
        date={date}
        onSelectDate={setDate}
        onClose={dateSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
  },
  title: { flexShrink: 1 },
});
