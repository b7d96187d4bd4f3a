import { listWeekDates } from '@kavua/common/local-date';
import type {
  Appointment,
  AppointmentItem,
  Calendar,
  StaffMember,
} from '@/services/api/generated/api';

let idCount = 0;

export function createId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildStaffMember(overrides: Partial<StaffMember> = {}): StaffMember {
  const flags = { isBookable: true, isActive: true, hasLogin: true };
  return { id: 'dana', name: 'Dana', roleId: 'owner', color: 'violet', ...flags, ...overrides };
}

/** Returns an appointment with one item, by default Dana's on Tuesday from 10:00 to 11:00. */
export function buildAppointment(
  item: Partial<AppointmentItem> = {},
  overrides: Partial<Appointment> = {},
): Appointment {
  return {
    id: createId(),
    version: 1,
    clientId: createId(),
    clientName: 'Noa Cohen',
    clientPhone: '+972502345678',
    date: '2027-01-12',
    startsAt: '2027-01-12T08:00:00Z',
    endsAt: '2027-01-12T09:00:00Z',
    status: 'booked',
    allowedStatuses: ['confirmed', 'arrived', 'no_show', 'cancelled'],
    isEditable: true,
    source: 'staff',
    depositStatus: 'none',
    depositAgorot: 0,
    note: '',
    isFirstVisit: false,
    hasHealthAlert: false,
    isFormMissing: false,
    items: [
      {
        id: createId(),
        serviceId: createId(),
        serviceName: 'Haircut',
        staffId: 'dana',
        startMinute: 600,
        durationMinutes: 60,
        bufferMinutes: 0,
        priceAgorot: 20_000,
        ...item,
      },
    ],
    ...overrides,
  };
}

/** Returns the week around `date`, in which `staff` work 09:00 to 19:00 except on Saturday. */
export function buildCalendar(
  staff: StaffMember[],
  appointments: Appointment[],
  date = '2027-01-12',
): Calendar {
  const days = listWeekDates(date).map((dayDate, weekday) => ({
    date: dayDate,
    staff: staff.map(({ id }) => ({
      staffId: id,
      openRanges: weekday === 6 ? [] : [{ startMinute: 540, endMinute: 1140 }],
      blockedRanges: [],
      openMinutes: weekday === 6 ? 0 : 600,
      bookedMinutes: 0,
    })),
  }));
  return { days, appointments };
}
