import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '@kavua/common/local-date';
import {
  Chip,
  ChipGrid,
  Icon,
  ListRow,
  Row,
  RowList,
  SectionHeader,
  Sheet,
  Text,
} from '@/components';
import { useAppNavigation } from '@/hooks';
import { spacing } from '@/theme';

import { allMarks, getMarkLabel, markIcons } from './appointment-marks';
import type { CalendarStaff } from './use-calendar-staff';

interface OptionsSheetProps {
  isOpen: boolean;
  /** The date and staff member that new time off starts with. */
  defaults: { date: LocalDate; staffId?: string };
  calendarStaff: CalendarStaff;
  onClose: () => void;
}

/** The staff filter, the links to time off and the legend of the blocks' icons. */
export function OptionsSheet(props: OptionsSheetProps): ReactNode {
  const { isOpen, defaults, onClose } = props;
  const { availableStaff, filteredStaff, isFiltered, setFilter } = props.calendarStaff;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const selectedIds = isFiltered ? filteredStaff.map((member) => member.id) : [];

  function toggleMember(staffId: string): void {
    const otherIds = selectedIds.filter((id) => id !== staffId);
    setFilter(selectedIds.includes(staffId) ? otherIds : [...otherIds, staffId]);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      {availableStaff.length > 1 && (
        <>
          <SectionHeader title={t('calendar.showCalendars')} />
          <ChipGrid>
            <Chip
              label={t('calendar.allStaff')}
              isSelected={!isFiltered}
              onPress={() => setFilter([])}
            />
            {availableStaff.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={selectedIds.includes(id)}
                onPress={() => toggleMember(id)}
              />
            ))}
          </ChipGrid>
        </>
      )}
      <RowList>
        <ListRow
          icon="slash"
          tone="warning"
          title={t('timeOff.add')}
          subtitle={t('timeOff.addHint')}
          onPress={() => {
            onClose();
            navigation.navigate('NewTimeOff', defaults);
          }}
        />
        <ListRow
          icon="sun"
          tone="orange"
          title={t('more.items.TimeOff.title')}
          subtitle={t('more.items.TimeOff.subtitle')}
          onPress={() => {
            onClose();
            navigation.navigate('TimeOff');
          }}
        />
      </RowList>
      <SectionHeader title={t('calendar.legend')} />
      <Row canWrap gap={0}>
        {allMarks.map((mark) => (
          <Row key={mark} gap={spacing.small} style={styles.legendEntry}>
            <Icon name={markIcons[mark]} size={16} color="textSecondary" />
            <Text style={styles.legendText}>{getMarkLabel(mark, t)}</Text>
          </Row>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  legendEntry: { width: '50%', paddingVertical: spacing.tiny },
  legendText: { flexShrink: 1 },
});
