import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFirstName } from '@kavua/common/format-contact';
import { getWeekStart, type LocalDateTime } from '@kavua/common/local-date';
import { SeriesScopeSheet } from '@/app/appointment/series-scope-sheet';
import { useSaveAppointment } from '@/app/appointment/use-save-appointment';
import { Banner, Button, Icon, OfflineBanner, Row, Sheet, Text } from '@/components';
import { useFormatters, useIsOffline, useStaff, useSubmit } from '@/hooks';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme';

import { updateCachedAppointment } from '../calendar-cache';
import { getStartDateTime, listMovedItems, type Move } from './move-changes';

/** Confirms and saves a drop. Closing it without a saved move returns the block to its origin. */
export function MoveSheet({ move, onClose }: { move: Move; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { formatDate, formatTime, toInstant } = useFormatters();
  const { staffById } = useStaff();
  const { updateAppointment, scopeSheetProps } = useSaveAppointment();
  const [isSaved, setIsSaved] = useState(false);
  const { appointment } = move;
  const from = getStartDateTime(move.origin);
  const to = getStartDateTime(move.target);

  async function saveMove(): Promise<void> {
    const changes = { startsAt: toInstant(to), items: listMovedItems(move) };
    const result = await updateAppointment(appointment, changes);
    if (!result) return;
    // The sheet closes now; the drag preview stays until the grid shows the new position.
    setIsSaved(true);
    await updateCachedAppointment(dispatch, result.appointment);
  }

  const { submit, isSubmitting } = useSubmit(saveMove, {
    onSuccess: onClose,
    onError: (error) => {
      // Without a response the sheet stays open for a retry.
      if (error.status !== 0) onClose();
    },
  });

  function formatStart({ date, minute }: LocalDateTime): string {
    const isSameWeek = getWeekStart(from.date) === getWeekStart(to.date);
    return `${formatDate(date, isSameWeek ? 'weekday' : 'weekdayMonthDay')} ${formatTime(minute)}`;
  }

  const client = getFirstName(appointment.clientName);
  const staff = staffById.get(move.target.staffId)?.name ?? '';
  const title =
    appointment.items.length === 1
      ? t('calendar.move.title', { client, service: appointment.items[0].serviceName })
      : t('calendar.move.titleForSeveral', { client });
  const noticeKey = appointment.clientPhone ? 'notice' : 'noPhoneNotice';
  const footer = (
    <Row align="stretch">
      <Button
        isFlexible
        variant="secondary"
        label={t('calendar.move.keep', { time: formatTime(from.minute) })}
        isDisabled={isSubmitting}
        onPress={onClose}
      />
      <Button
        isFlexible
        requiresConnection
        label={t('calendar.move.confirm')}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </Row>
  );

  return (
    <Sheet
      isOpen={!isSaved}
      isContentVisible
      title={title}
      footer={footer}
      onClose={() => {
        if (!isSubmitting) onClose();
      }}
    >
      <Row canWrap gap={spacing.small}>
        <Text color="textSecondary" style={styles.previousTime}>
          {formatStart(from)}
        </Text>
        <Icon name="arrow-right" size={16} />
        <Text preset="subheading">
          {t('calendar.move.destination', { time: formatStart(to), staff })}
        </Text>
      </Row>
      {isOffline ? (
        <OfflineBanner />
      ) : (
        <Banner icon="message-circle" message={t(`calendar.move.${noticeKey}`, { client })} />
      )}
      <SeriesScopeSheet {...scopeSheetProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ previousTime: { textDecorationLine: 'line-through' } });
