import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { formatTimeRange } from '@kavua/common/format-time';
import { Icon, Touchable } from '@/components';
import { useAppNavigation } from '@/hooks';
import type { AppointmentStatus } from '@/services/api/generated/api';
import { radii, useTheme, type ToneName } from '@/theme';

import { getMarkLabel, listMarks, markIcons, type Mark } from '../appointment-marks';
import {
  accentWidth,
  markGap,
  markSize,
  planBlockContent,
  textMetrics,
} from '../layout/block-content';
import type { Segment } from '../layout/segments';
import { GridText } from './grid-text';
import { getVerticalBounds, type GridMetrics } from './use-grid-metrics';

const blockGap = 2;
// A longer press is the start of a drag and must not open the sheet when it ends.
const dragPressProps = { delayLongPress: 300, onLongPress: () => {} };
const minWideColumnWidth = 76;

const statusTones: Partial<Record<AppointmentStatus, ToneName>> = {
  requested: 'warning',
  completed: 'neutral',
  no_show: 'neutral',
};

export interface SegmentProps {
  segment: Segment;
  staffTone: ToneName;
  columnWidth: number;
  metrics: GridMetrics;
}

interface SegmentFrame {
  toneName: ToneName;
  bounds: { top: number; start: number; width: number; height: number; borderRadius: number };
}

export function getSegmentFrame(props: SegmentProps): SegmentFrame {
  const { segment, columnWidth } = props;
  const { top, height } = getVerticalBounds(segment, props.metrics);
  const isWide = columnWidth >= minWideColumnWidth;
  const start = isWide ? 3 : 1;
  const width = columnWidth - start - (isWide ? 2 : 1);
  const borderRadius = isWide ? radii.chip : Math.min(6, width / 4);
  return {
    toneName: statusTones[segment.appointment.status] ?? props.staffTone,
    bounds: { start, width, borderRadius, top: top + 1, height: Math.max(height - blockGap, 2) },
  };
}

/** `columnLabel` names the staff member and the date for screen readers. */
type AppointmentBlockProps = SegmentProps & { columnLabel: string };

function AppointmentBlockView({ columnLabel, ...props }: AppointmentBlockProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { appointment, item, kind, startMinute, endMinute } = props.segment;
  const { clientName, status } = appointment;
  const { toneName, bounds } = getSegmentFrame(props);
  const tone = useTheme().getTone(toneName);
  const marks = listMarks(appointment);
  const serviceText = kind === 'finish' ? t('calendar.finish') : item.serviceName;
  const hasStatusText = status === 'requested' || status === 'no_show';
  const timeRange = formatTimeRange(startMinute, endMinute);
  const { density, lineCount, title, detailLines, hasTime, inlineMarkCount, footerMarkCount } =
    planBlockContent({
      width: bounds.width / props.metrics.fontScale,
      height: bounds.height / props.metrics.fontScale,
      clientName,
      detail: hasStatusText ? getMarkLabel(status, t) : serviceText,
      markCount: marks.length,
    });
  const { paddingStart, paddingEnd } = textMetrics[density];
  const markLabels = marks.map((mark) => getMarkLabel(mark, t));
  const routeParams = { appointmentId: appointment.id };

  function renderMark(mark: Mark): ReactNode {
    return <Icon key={mark} name={markIcons[mark]} size={markSize} tone={toneName} />;
  }

  return (
    <Touchable
      aria-label={[clientName, serviceText, timeRange, columnLabel, ...markLabels].join(', ')}
      accessibilityActions={
        appointment.isEditable ? [{ name: 'move', label: t('calendar.move.confirm') }] : undefined
      }
      onAccessibilityAction={() => navigation.navigate('EditAppointment', routeParams)}
      {...(appointment.isEditable && dragPressProps)}
      onPress={() => navigation.navigate('AppointmentSheet', routeParams)}
      style={[
        styles.block,
        bounds,
        lineCount < 2 && styles.singleLine,
        { paddingStart, paddingEnd, backgroundColor: tone.background, borderColor: tone.accent },
      ]}
    >
      {status === 'requested' && (
        <View
          style={[styles.dashes, { borderColor: tone.accent, borderRadius: bounds.borderRadius }]}
        />
      )}
      {title && (
        <View style={styles.titleRow}>
          <GridText
            density={density}
            weight="semibold"
            tone={toneName}
            style={[styles.title, status === 'no_show' && styles.struckTitle]}
          >
            {title}
          </GridText>
          {marks.slice(0, inlineMarkCount).map(renderMark)}
        </View>
      )}
      {detailLines.map((line, index) => (
        <GridText key={index} density={density} tone={toneName}>
          {line}
        </GridText>
      ))}
      {hasTime && <GridText tone={toneName}>{timeRange}</GridText>}
      {footerMarkCount > 0 && (
        <View style={styles.footer}>
          {marks.slice(inlineMarkCount, inlineMarkCount + footerMarkCount).map(renderMark)}
        </View>
      )}
    </Touchable>
  );
}

// Each layout creates new segments around appointments that a refetch leaves identical.
export const AppointmentBlock = memo(
  AppointmentBlockView,
  ({ segment: previousSegment, ...previousProps }, { segment, ...props }) =>
    shallowEqual(previousSegment, segment) && shallowEqual(previousProps, props),
);

const styles = StyleSheet.create({
  block: { position: 'absolute', paddingTop: 4, paddingBottom: 3, borderStartWidth: accentWidth },
  singleLine: { justifyContent: 'center', paddingTop: 0, paddingBottom: 0 },
  // iOS dashes a border only if its four sides are alike, so the outline is a view of its own.
  dashes: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: -accentWidth,
    end: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: markGap },
  title: { flex: 1 },
  struckTitle: { textDecorationLine: 'line-through' },
  footer: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: markGap,
    marginTop: 'auto',
    marginEnd: 1,
  },
});
