import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getFirstName } from '@kavua/common/format-contact';
import { Button, IconButton, Row, SegmentedControl } from '@/components';
import { useAppNavigation, useDisclosure } from '@/hooks';
import { radii, sizes, spacing, useIsTablet } from '@/theme';

import { CalendarTitle } from './calendar-title';
import { OptionsSheet } from './options-sheet';
import type { CalendarNavigation } from './use-calendar-navigation';
import type { CalendarStaff } from './use-calendar-staff';
import { ViewPicker } from './view-picker';

const minWideHeaderWidth = 1100;
const maxSegmentedStaffCount = 4;
const allStaffValue = 'all';

function StaffSegments(props: CalendarStaff): ReactNode {
  const { availableStaff, filteredStaff, isFiltered, setFilter } = props;
  const { t } = useTranslation();
  if (availableStaff.length < 2 || availableStaff.length > maxSegmentedStaffCount) return null;

  const singleStaffId = filteredStaff.length === 1 ? filteredStaff[0].id : undefined;
  return (
    <SegmentedControl
      options={[
        { value: allStaffValue, label: t('calendar.allStaff') },
        ...availableStaff.map(({ id, name }) => ({ value: id, label: getFirstName(name) })),
      ]}
      value={isFiltered ? singleStaffId : allStaffValue}
      onChange={(value) => setFilter(value === allStaffValue ? [] : [value])}
    />
  );
}

interface CalendarHeaderProps {
  calendarNavigation: CalendarNavigation;
  calendarStaff: CalendarStaff;
}

export function CalendarHeader(props: CalendarHeaderProps): ReactNode {
  const { calendarNavigation, calendarStaff } = props;
  const { date, period, changePage, showToday } = calendarNavigation;
  const { filteredStaff, isFiltered } = calendarStaff;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const isWide = useWindowDimensions().width >= minWideHeaderWidth;
  const optionsSheet = useDisclosure();
  const staffId = isFiltered && filteredStaff.length === 1 ? filteredStaff[0].id : undefined;
  const newAppointmentProps = {
    icon: 'plus',
    label: t('calendar.newAppointment'),
    onPress: () => navigation.navigate('NewAppointment', { date, staffId }),
  } as const;

  return (
    <Row gap={isTablet ? spacing.small : spacing.tiny} style={styles.header}>
      <Row isFlexible gap={spacing.tiny}>
        <CalendarTitle {...calendarNavigation} />
        {isTablet && (
          <>
            <IconButton
              icon="chevron-left"
              label={t(`calendar.previous.${period}`)}
              onPress={() => changePage(-1)}
            />
            <IconButton
              icon="chevron-right"
              label={t(`calendar.next.${period}`)}
              onPress={() => changePage(1)}
            />
            <Button isSmall variant="tinted" label={t('common.today')} onPress={showToday} />
          </>
        )}
      </Row>
      {isWide && <StaffSegments {...calendarStaff} />}
      <ViewPicker {...calendarNavigation} />
      <IconButton
        icon={isFiltered ? 'filter' : 'sliders'}
        tone={isFiltered ? 'success' : 'neutral'}
        label={t('calendar.options')}
        onPress={optionsSheet.open}
      />
      {isWide ? (
        <Button {...newAppointmentProps} isSmall style={styles.newAppointment} />
      ) : (
        <IconButton {...newAppointmentProps} tone="primary" />
      )}
      <OptionsSheet
        isOpen={optionsSheet.isOpen}
        defaults={{ date, staffId }}
        calendarStaff={calendarStaff}
        onClose={optionsSheet.close}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.small, paddingStart: spacing.screen, paddingEnd: 18 },
  newAppointment: { minHeight: sizes.touchTarget, borderRadius: radii.card },
});
