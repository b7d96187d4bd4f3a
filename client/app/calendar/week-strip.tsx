import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { listWeekDates, shiftDate, type LocalDate } from '@kavua/common/local-date';
import { Text, Touchable } from '@/components';
import { useFormatters, useToday } from '@/hooks';
import { createStyles, radii, spacing, type ColorName } from '@/theme';

import { getBookedPercent } from './booked-percent';
import { useCalendarWeek } from './use-calendar-week';
import { usePageSwipe } from './use-page-swipe';

interface WeekStripProps {
  date: LocalDate;
  /** The members whose load the bars show. Defaults to all. */
  staffIds?: string[];
  onSelectDate: (date: LocalDate) => void;
}

/** The week around `date` with each day's load. A swipe selects the same day of another week. */
export function WeekStrip({ date, staffIds, onSelectDate }: WeekStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const today = useToday();
  const days = useCalendarWeek(date).currentData?.days;
  const shiftWeek = (step: number): void => onSelectDate(shiftDate(date, step * 7));
  const { swipeGesture, pageStyle } = usePageSwipe(shiftWeek);

  function getTextColor(dayDate: LocalDate, defaultColor: ColorName): ColorName {
    if (dayDate === date) return 'onPrimary';
    return dayDate === today ? 'primary' : defaultColor;
  }

  function renderDay(dayDate: LocalDate, index: number): ReactNode {
    const isSelected = dayDate === date;
    const bookedPercent = days && getBookedPercent(days[index], staffIds);
    const isClosed = bookedPercent === null;
    const percent = bookedPercent ?? 0;
    const loadText = isClosed ? t('calendar.closed') : t('calendar.load', { percent });

    return (
      <Touchable
        key={index}
        aria-label={formatDate(dayDate, 'weekdayMonthDay')}
        aria-valuetext={days && loadText}
        aria-selected={isSelected}
        accessibilityActions={[
          { name: 'previous', label: t('calendar.previous.week') },
          { name: 'next', label: t('calendar.next.week') },
        ]}
        onAccessibilityAction={(event) =>
          shiftWeek(event.nativeEvent.actionName === 'next' ? 1 : -1)
        }
        onPress={() => onSelectDate(dayDate)}
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        <Text
          preset="caption"
          color={getTextColor(dayDate, 'textSecondary')}
          maxFontSizeMultiplier={1.3}
        >
          {formatDate(dayDate, 'weekday')}
        </Text>
        <Text
          preset="subheading"
          weight={isClosed && !isSelected ? 'regular' : 'semibold'}
          color={getTextColor(dayDate, isClosed ? 'textSecondary' : 'text')}
          maxFontSizeMultiplier={1.5}
        >
          {formatDate(dayDate, 'day')}
        </Text>
        <View style={[styles.bar, isClosed && styles.hidden]}>
          <View style={[styles.track, isSelected && styles.selectedTrack]} />
          <View
            style={[styles.fill, isSelected && styles.selectedFill, { width: `${percent}%` }]}
          />
        </View>
      </Touchable>
    );
  }

  return (
    <GestureDetector gesture={swipeGesture.withTestId('week-strip-swipe')}>
      <View collapsable={false} style={styles.strip}>
        <Animated.View style={[styles.days, pageStyle]}>
          {listWeekDates(date).map(renderDay)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { overflow: 'hidden' },
  days: { flexDirection: 'row', gap: spacing.tiny },
  day: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: 8, borderRadius: radii.card },
  selectedDay: { backgroundColor: colors.primary },
  bar: { width: 24, height: 3, marginTop: 3, overflow: 'hidden', borderRadius: radii.pill },
  hidden: { opacity: 0 },
  track: { position: 'absolute', inset: 0, backgroundColor: colors.border },
  selectedTrack: { opacity: 0.35, backgroundColor: colors.onPrimary },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
  selectedFill: { backgroundColor: colors.onPrimary },
}));
