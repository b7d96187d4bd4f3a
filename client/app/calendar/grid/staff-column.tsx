import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type GestureResponderEvent } from 'react-native';

import { formatDate } from '@kavua/common/format-date';
import { formatTime, formatTimeRange } from '@kavua/common/format-time';
import { useAppNavigation, useLanguage } from '@/hooks';
import type { BlockedRange, MinuteRange } from '@/services/api/generated/api';
import { createStyles } from '@/theme';

import { getSlotStart, listFreeRanges, slotMinutes } from '../layout/free-slots';
import { getColumnKey, isClosed, type GridColumn } from '../layout/grid-layout';
import { isBlock, minutesPerDay, type Segment } from '../layout/segments';
import { AppointmentBlock } from './appointment-block';
import { GridText } from './grid-text';
import { IdleSegment } from './idle-segment';
import { RangeLabel } from './range-label';
import { getVerticalBounds, type GridMetrics } from './use-grid-metrics';

// A touch that becomes a scroll within this time highlights no slot.
const pressDelayMs = 90;
const wholeDay = { startMinute: 0, endMinute: minutesPerDay };

function getSegmentKey({ item, kind }: Segment): string {
  return `${item.id}/${kind}`;
}

/** One staff member's day. A tap outside its blocks opens New appointment at that time. */
export const StaffColumn = memo(function StaffColumn({
  column,
  metrics,
}: {
  column: GridColumn;
  metrics: GridMetrics;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { language } = useLanguage();
  // A quick tap calls `onPressIn` and `onPress` before the next render.
  const pressedMinute = useRef(0);
  const [highlightedSlot, setHighlightedSlot] = useState<MinuteRange | null>(null);
  const { date, staffMember } = column;
  const columnLabel = `${staffMember?.name}, ${formatDate(date, 'weekdayMonthDay', language)}`;
  const sizeProps = { metrics, columnWidth: column.width };
  const segmentProps = { ...sizeProps, staffTone: staffMember?.color ?? 'neutral' } as const;

  function bookSlot(startMinute: number): void {
    navigation.navigate('NewAppointment', { date, startMinute, staffId: staffMember?.id });
  }

  function highlightSlot({ nativeEvent }: GestureResponderEvent): void {
    const startMinute = getSlotStart(column, nativeEvent.locationY / metrics.minuteHeight);
    pressedMinute.current = startMinute;
    setHighlightedSlot({ startMinute, endMinute: startMinute + slotMinutes });
  }

  function renderBlockedRange(range: BlockedRange, index: number): ReactNode {
    const label = range.reason || t(range.timeOffId ? 'calendar.timeOff' : 'calendar.break');
    return <RangeLabel key={index} {...sizeProps} range={range} label={label} />;
  }

  function renderFreeRange(range: MinuteRange): ReactNode {
    const timeRange = formatTimeRange(range.startMinute, range.endMinute);
    return (
      <View
        key={range.startMinute}
        accessible
        role="button"
        aria-label={`${t('calendar.freeSlot')}, ${timeRange}, ${columnLabel}`}
        accessibilityActions={[{ name: 'activate', label: t('calendar.newAppointment') }]}
        onAccessibilityAction={() => bookSlot(range.startMinute)}
        onAccessibilityTap={() => bookSlot(range.startMinute)}
        style={[styles.range, getVerticalBounds(range, metrics)]}
      />
    );
  }

  return (
    <View style={[styles.column, { start: column.x, width: column.width }]}>
      <Pressable
        testID={`calendar-column/${getColumnKey(date, staffMember?.id)}`}
        accessible={false}
        focusable={false}
        importantForAccessibility="no"
        disabled={!column.isBookable}
        unstable_pressDelay={pressDelayMs}
        onPressIn={highlightSlot}
        onPressOut={() => setHighlightedSlot(null)}
        onPress={() => bookSlot(pressedMinute.current)}
        style={styles.background}
      />
      <View style={[styles.background, styles.untouchable]}>
        {isClosed(column) && (
          <RangeLabel {...sizeProps} range={wholeDay} label={t('calendar.closed')} />
        )}
        {column.blockedRanges.map(renderBlockedRange)}
        {column.segments
          .filter((segment) => !isBlock(segment))
          .map((segment) => (
            <IdleSegment key={getSegmentKey(segment)} {...segmentProps} segment={segment} />
          ))}
        {listFreeRanges(column).map(renderFreeRange)}
        {highlightedSlot && (
          <View style={[styles.highlight, getVerticalBounds(highlightedSlot, metrics)]}>
            <GridText density="compact" weight="semibold" color="primary" isCentered>
              {formatTime(highlightedSlot.startMinute)}
            </GridText>
          </View>
        )}
      </View>
      {column.segments.filter(isBlock).map((segment) => (
        <AppointmentBlock
          key={getSegmentKey(segment)}
          {...segmentProps}
          segment={segment}
          columnLabel={columnLabel}
        />
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  column: { position: 'absolute', top: 0, bottom: 0 },
  background: { position: 'absolute', inset: 0 },
  untouchable: { pointerEvents: 'none' },
  range: { position: 'absolute', start: 0, end: 0 },
  highlight: {
    position: 'absolute',
    start: 2,
    end: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: 6,
    backgroundColor: colors.primaryTint,
  },
}));
