import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { LocalDate } from '@kavua/common/local-date';
import type {
  Appointment,
  AppointmentItem,
  AppointmentItemInput,
  Client,
  Recurrence,
} from '@/services/api/generated/api';

export type ItemDraft = Pick<
  AppointmentItem,
  'serviceId' | 'serviceName' | 'staffId' | 'durationMinutes' | 'priceAgorot'
> & {
  /** Whether it was preselected from an earlier appointment, and is unchanged. */
  isUsual?: boolean;
};

export type FormClient = Pick<Client, 'id' | 'name' | 'phone'>;

export type DepositChoice = 'waive' | 'request' | 'record';

export type FormValues = {
  client: FormClient | null;
  items: ItemDraft[];
  date: LocalDate;
  startMinute: number | null;
  note: string;
  /** When editing, null leaves the appointment's series as it is. */
  recurrence: Recurrence | null;
  depositChoice: DepositChoice;
};

export type ValidFormValues = FormValues & { client: FormClient; startMinute: number };

/** The props of each part of the appointment form. */
export interface FormSectionProps {
  values: FormValues;
  onChange: (changes: Partial<FormValues>) => void;
  /** Set when editing. */
  appointment?: Appointment;
}

export function createFormSchema(t: TFunction): z.ZodType<ValidFormValues, FormValues> {
  return z.object({
    client: z
      .custom<FormClient | null>()
      .pipe(z.custom<FormClient>(Boolean, t('appointment.form.clientRequired'))),
    items: z.array(z.custom<ItemDraft>()).min(1, t('appointment.form.serviceRequired')),
    date: z.string(),
    startMinute: z
      .number()
      .nullable()
      .pipe(z.number(t('appointment.form.timeRequired'))),
    note: z.string().trim(),
    recurrence: z.custom<Recurrence | null>(),
    depositChoice: z.custom<DepositChoice>(),
  });
}

export function createEmptyValues(date: LocalDate): FormValues {
  return {
    client: null,
    items: [],
    date,
    startMinute: null,
    note: '',
    recurrence: null,
    depositChoice: 'waive',
  };
}

export function getFormClient({ clientId, clientName, clientPhone }: Appointment): FormClient {
  return { id: clientId, name: clientName, phone: clientPhone };
}

export function toFormValues(appointment: Appointment): FormValues {
  const { date, items, note } = appointment;
  const client = getFormClient(appointment);
  return { ...createEmptyValues(date), client, items, note, startMinute: items[0].startMinute };
}

/** Returns the fields in which `values` differs from `baseValues`. */
export function diffValues(baseValues: FormValues, values: FormValues): Partial<FormValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(baseValues[name as keyof FormValues]),
    ),
  );
}

/** Reports whether `values` differs from `baseValues` in more than preselected usual items. */
export function hasUserChanges(baseValues: FormValues, values: FormValues): boolean {
  const { items, ...otherChanges } = diffValues(baseValues, values);
  return Object.keys(otherChanges).length > 0 || Boolean(items?.some((item) => !item.isUsual));
}

export function toItemInputs(items: ItemDraft[]): AppointmentItemInput[] {
  return items.map(({ serviceId, staffId, durationMinutes }) => ({
    serviceId,
    staffId,
    durationMinutes,
  }));
}

export function sumItems(items: ItemDraft[], field: 'durationMinutes' | 'priceAgorot'): number {
  return items.reduce((sum, item) => sum + item[field], 0);
}
