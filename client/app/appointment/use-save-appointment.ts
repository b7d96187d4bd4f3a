import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useFormatters, useIdempotencyKey, useOpenRoute, useToast } from '@/hooks';
import { isApiError } from '@/services/api/api-error';
import {
  useCreateAppointmentMutation,
  useUpdateAppointmentMutation,
  type Appointment,
  type AppointmentUpdateInput,
  type BookingResult,
  type NewAppointmentInput,
  type SeriesScope,
} from '@/services/api/generated/api';

import type { SeriesScopeSheetProps } from './series-scope-sheet';

/** Without `scope`, the user chooses it for an occurrence of a series. */
export type AppointmentChanges = Omit<AppointmentUpdateInput, 'version' | 'scope'> & {
  scope?: SeriesScope;
};

/** Each function resolves to null if the user declines a prompt, and rejects with an `ApiError`. */
interface AppointmentMutations {
  createAppointment: (input: NewAppointmentInput) => Promise<BookingResult | null>;
  updateAppointment: (
    appointment: Appointment,
    changes: AppointmentChanges,
  ) => Promise<BookingResult | null>;
  /** A caller of `updateAppointment` renders a `SeriesScopeSheet` with these props. */
  scopeSheetProps: SeriesScopeSheetProps;
}

/** Returns the mutations with their prompts and their success toast. Run them in `useSubmit`. */
export function useSaveAppointment(): AppointmentMutations {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const openRoute = useOpenRoute();
  const { showSuccess } = useToast();
  const { formatDate, formatInstant } = useFormatters();
  const { idempotencyKey } = useIdempotencyKey();
  const [sendCreate] = useCreateAppointmentMutation();
  const [sendUpdate] = useUpdateAppointmentMutation();
  const [scopeSheetProps, setScopeSheetProps] = useState<SeriesScopeSheetProps>({});
  // A retry after a lost response must repeat the body that its idempotency key was stored with.
  const confirmedStartsAt = useRef<string>(undefined);

  async function promptForScope(): Promise<SeriesScope | null> {
    const scope = await new Promise<SeriesScope | null>((onResult) =>
      setScopeSheetProps({ onResult }),
    );
    setScopeSheetProps({});
    return scope;
  }

  async function sendWithHoursPrompt(
    startsAt: string,
    sendRequest: (allowOutsideHours: boolean) => Promise<BookingResult>,
  ): Promise<BookingResult | null> {
    try {
      return await sendRequest(confirmedStartsAt.current === startsAt);
    } catch (error) {
      if (!isApiError(error, 'outside_working_hours')) throw error;
    }
    const isConfirmed = await confirm({
      title: t('appointment.outsideHours.title'),
      message: t('appointment.outsideHours.message', { time: formatInstant(startsAt) }),
      confirmLabel: t('appointment.outsideHours.confirm'),
      cancelLabel: t('appointment.outsideHours.decline'),
    });
    if (!isConfirmed) return null;
    confirmedStartsAt.current = startsAt;
    return sendRequest(true);
  }

  async function reportResult(kind: 'booked' | 'updated', result: BookingResult): Promise<void> {
    const { appointmentCount, skippedDates } = result;
    const summary = t(`appointment.saved.${kind}`, { count: appointmentCount });
    if (skippedDates.length === 0) return showSuccess(summary);

    const dateLines = skippedDates.map(
      ({ date, reason }) =>
        `${formatDate(date, 'weekdayMonthDay')} · ${t(`appointment.skipReasons.${reason}`)}`,
    );
    const opensCalendar = await confirm({
      title: summary,
      message: [t(`appointment.skipped.${kind}`), ...dateLines].join('\n'),
      confirmLabel: t('appointment.skipped.openCalendar'),
      cancelLabel: t('common.done'),
    });
    if (opensCalendar) openRoute('Calendar', { date: skippedDates[0].date });
  }

  async function createAppointment(input: NewAppointmentInput): Promise<BookingResult | null> {
    const result = await sendWithHoursPrompt(input.startsAt, (allowOutsideHours) =>
      sendCreate({
        'Idempotency-Key': idempotencyKey,
        newAppointmentInput: { ...input, allowOutsideHours },
      }).unwrap(),
    );
    if (result) void reportResult('booked', result);
    return result;
  }

  async function updateAppointment(
    { id, version, seriesId }: Appointment,
    changes: AppointmentChanges,
  ): Promise<BookingResult | null> {
    const scope = changes.scope ?? (seriesId ? await promptForScope() : 'single');
    if (!scope) return null;
    const result = await sendWithHoursPrompt(changes.startsAt, (allowOutsideHours) =>
      sendUpdate({
        id,
        appointmentUpdateInput: { ...changes, version, scope, allowOutsideHours },
      }).unwrap(),
    );
    if (result) void reportResult('updated', result);
    return result;
  }

  return { createAppointment, updateAppointment, scopeSheetProps };
}
