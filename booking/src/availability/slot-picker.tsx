import { formatTime } from '@kavua/common/format-time';
import type { ReactElement } from 'react';
import { Calendar } from 'react-feather';
import { useTranslation } from 'react-i18next';

import type { LocalDate, Slot } from '@/api/generated/schema';
import { Button } from '@/components/button';
import { Chip } from '@/components/choice';
import { EmptyState, LoadError } from '@/components/empty-state';
import { Skeleton } from '@/components/skeleton';
import { useFormatters } from '@/hooks/use-formatters';

import { DatePicker } from './date-picker';
import { groupSlots } from './group-slots';
import styles from './slot-picker.module.css';
import type { Availability } from './use-availability';

interface SlotPickerProps {
  availability: Availability;
  selectedSlot?: Slot;
  onSelectDate: (date: LocalDate) => void;
  onSelectSlot: (slot: Slot) => void;
}

export function SlotPicker(props: SlotPickerProps): ReactElement {
  const { date, dates } = props.availability;
  return (
    <>
      <DatePicker date={date} availableDates={dates} onChange={props.onSelectDate} />
      <SlotGroups {...props} />
    </>
  );
}

function SlotGroups({
  availability,
  selectedSlot,
  onSelectDate,
  onSelectSlot,
}: SlotPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date, dates, slots, error, refresh } = availability;

  if (!date || !dates || !slots) {
    return error ? <LoadError error={error} onRetry={refresh} /> : <Skeleton shape="chips" />;
  }
  if (slots.length === 0) {
    const nearestDate =
      dates.find((candidate) => candidate > date) ??
      dates.findLast((candidate) => candidate < date);
    return (
      <EmptyState
        icon={Calendar}
        heading={<h2>{t(nearestDate ? 'time.dayFull' : 'time.allFull')}</h2>}
      >
        {nearestDate && (
          <Button variant="secondary" onClick={() => onSelectDate(nearestDate)}>
            {t('time.goToDate', { date: formatDate(nearestDate) })}
          </Button>
        )}
      </EmptyState>
    );
  }
  return (
    <div className={styles.groups}>
      {groupSlots(slots).map((group) => (
        <fieldset key={group.name} className={styles.group}>
          <legend>{t(`time.${group.name}`)}</legend>
          <div className={group.name === 'recommended' ? styles.stretchedSlots : styles.slots}>
            {group.slots.map((slot) => (
              <Chip
                key={slot.startsAt}
                name="slot"
                checked={slot === selectedSlot}
                onChange={() => onSelectSlot(slot)}
              >
                {formatTime(slot.startMinute)}
              </Chip>
            ))}
          </div>
        </fieldset>
      ))}
    </div>
  );
}
