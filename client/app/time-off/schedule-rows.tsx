import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@kavua/common/join-details';
import { shiftDate } from '@kavua/common/local-date';
import { IconButton, ListRow } from '@/components';
import {
  useFormatters,
  useHasPermission,
  useMembership,
  useStaff,
  useSubmit,
  type Formatters,
} from '@/hooks';
import {
  useDeleteDateHoursMutation,
  useDeleteTimeOffMutation,
  type DateHours,
  type TimeOff,
} from '@/services/api/generated/api';

import { ScheduleAvatar } from './staff-options';

interface ScheduleRowProps {
  kind: 'timeOff' | 'dateHours';
  staffId: string | undefined;
  period: string;
  reason?: string;
  canDelete: boolean;
  onDelete: () => Promise<unknown>;
}

function ScheduleRow(props: ScheduleRowProps): ReactNode {
  const { kind, staffId, period, reason, canDelete, onDelete } = props;
  const { t } = useTranslation();
  const member = useStaff().staffById.get(staffId ?? '');
  const name = staffId ? member?.name : t('timeOff.wholeBusiness');
  const title = joinDetails(name, reason);
  const { submit, isSubmitting } = useSubmit(onDelete, {
    confirmation: {
      title: t(`timeOff.removal.${kind}.title`),
      message: `${title}\n${period}\n\n${t(`timeOff.removal.${kind}.message`)}`,
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('timeOff.removed'),
  });

  return (
    <ListRow
      leading={<ScheduleAvatar member={member} />}
      title={title}
      subtitle={period}
      action={
        canDelete && (
          <IconButton
            requiresConnection
            icon="trash-2"
            label={`${t('common.remove')}: ${title}, ${period}`}
            isDisabled={isSubmitting}
            onPress={submit}
          />
        )
      }
    />
  );
}

function formatPeriod(timeOff: TimeOff, formatters: Formatters, allDayText: string): string {
  const { formatInstant, formatRelativeDate, formatTimeRange, toLocalDateTime } = formatters;
  const start = toLocalDateTime(timeOff.startsAt);
  const end = toLocalDateTime(timeOff.endsAt);
  const lastDate = end.minute === 0 ? shiftDate(end.date, -1) : end.date;
  const isAllDay = start.minute === 0 && end.minute === 0;
  const firstDay = formatRelativeDate(start.date);

  if (lastDate === start.date) {
    return `${firstDay} · ${isAllDay ? allDayText : formatTimeRange(start.minute, end.minute)}`;
  }
  if (isAllDay) return `${firstDay} – ${formatRelativeDate(lastDate)}`;
  return `${formatInstant(timeOff.startsAt)} – ${formatInstant(timeOff.endsAt)}`;
}

export function TimeOffRow({ timeOff }: { timeOff: TimeOff }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isOwn = useMembership().staffId === timeOff.staffId;
  const canManageAll = useHasPermission('calendar.all');
  const [deleteTimeOff] = useDeleteTimeOffMutation();

  return (
    <ScheduleRow
      kind="timeOff"
      staffId={timeOff.staffId}
      period={formatPeriod(timeOff, formatters, t('timeOff.allDay'))}
      reason={timeOff.reason}
      canDelete={isOwn || canManageAll}
      onDelete={() => deleteTimeOff({ id: timeOff.id }).unwrap()}
    />
  );
}

export function DateHoursRow({ dateHours }: { dateHours: DateHours }): ReactNode {
  const { id, staffId, date, startMinute, endMinute } = dateHours;
  const { formatRelativeDate, formatTimeRange } = useFormatters();
  const canDelete = useHasPermission('settings');
  const [deleteDateHours] = useDeleteDateHoursMutation();

  return (
    <ScheduleRow
      kind="dateHours"
      staffId={staffId}
      period={`${formatRelativeDate(date)} · ${formatTimeRange(startMinute, endMinute)}`}
      canDelete={canDelete}
      onDelete={() => deleteDateHours({ id }).unwrap()}
    />
  );
}
