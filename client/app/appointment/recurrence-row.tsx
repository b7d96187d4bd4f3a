import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '@/components';
import { useFormatters } from '@/hooks';
import { isApiError } from '@/services/api/api-error';
import { usePreviewSeriesQuery, type Recurrence } from '@/services/api/generated/api';

import { toItemInputs, type FormSectionProps } from './form-values';
import { defaultRecurrence, RecurrenceSheet } from './recurrence-sheet';
import { SeriesDates } from './series-dates';

export function RecurrenceRow({ values, onChange, appointment }: FormSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, toInstant } = useFormatters();
  // Set while the sheet is open. Only Done copies it to the form.
  const [draft, setDraft] = useState<Recurrence | null>(null);
  const { date, startMinute, items } = values;
  const recurrence = draft ?? values.recurrence;
  const currentIntervalWeeks = appointment?.intervalWeeks;
  const canPreview = recurrence !== null && startMinute !== null && items.length > 0;
  const { data: preview, error } = usePreviewSeriesQuery(
    canPreview
      ? {
          seriesPreviewInput: {
            startsAt: toInstant({ date, minute: startMinute }),
            items: toItemInputs(items),
            recurrence,
            excludeAppointmentId: appointment?.id,
          },
        }
      : skipToken,
  );

  function describeRecurrence({ intervalWeeks, count, until }: Recurrence): string {
    const interval = t('appointment.recurrence.interval', { count: intervalWeeks });
    if (count) return t('appointment.recurrence.withCount', { interval, total: count });
    if (!until) return interval;
    return t('appointment.recurrence.withUntil', {
      interval,
      date: formatDate(until, 'monthDayYear'),
    });
  }

  function getTitle(): string {
    if (recurrence) return describeRecurrence(recurrence);
    if (currentIntervalWeeks) return describeRecurrence({ intervalWeeks: currentIntervalWeeks });
    return t('appointment.recurrence.title');
  }

  function describePreview(): string {
    if (!canPreview) return t('appointment.recurrence.needsTime');
    if (isApiError(error)) return Object.values(error.fields ?? {})[0] ?? error.message;
    if (!preview) return t('appointment.recurrence.checking');
    const dates = preview.skippedDates.map((skipped) => formatDate(skipped.date, 'monthDay'));
    if (dates.length === 0) return t('appointment.recurrence.allFree');
    return t('appointment.recurrence.skips', { count: dates.length, dates: dates.join(', ') });
  }

  function openSheet(): void {
    const intervalWeeks = currentIntervalWeeks ?? defaultRecurrence.intervalWeeks;
    setDraft(recurrence ?? { ...defaultRecurrence, intervalWeeks });
  }

  function applyRecurrence(newRecurrence: Recurrence | null): void {
    setDraft(null);
    onChange({ recurrence: newRecurrence });
  }

  const unsetKind = currentIntervalWeeks ? 'unchanged' : 'none';

  return (
    <>
      <ListRow
        icon="repeat"
        title={getTitle()}
        subtitle={recurrence ? describePreview() : t(`appointment.recurrence.${unsetKind}.hint`)}
        onPress={openSheet}
      />
      {draft && (
        <RecurrenceSheet
          startDate={date}
          recurrence={draft}
          removeLabel={t(`appointment.recurrence.${unsetKind}.action`)}
          onChange={setDraft}
          onApply={applyRecurrence}
          onClose={() => setDraft(null)}
        >
          {canPreview && preview && !error && <SeriesDates preview={preview} />}
          <Text preset="caption">{describePreview()}</Text>
          {appointment?.seriesId && (
            <Text preset="caption">{t('appointment.recurrence.replacesSeries')}</Text>
          )}
        </RecurrenceSheet>
      )}
    </>
  );
}
