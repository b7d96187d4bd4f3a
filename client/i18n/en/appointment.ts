export const appointment = {
  statuses: {
    requested: 'Deposit due',
    booked: 'Booked',
    confirmed: 'Confirmed',
    arrived: 'Arrived',
    completed: 'Completed',
    cancelled: 'Cancelled',
    no_show: 'No-show',
  },
  scope: {
    title: 'Change a repeating appointment',
    single: 'Only this one',
    singleHint: 'The other dates stay as they are',
    following: 'This and following',
    followingHint: 'Every later date changes too',
  },
  outsideHours: {
    title: 'Outside working hours',
    message: '{{time}} runs into closed hours, a break or time off.',
    confirm: 'Book anyway',
    decline: 'Go back',
  },
  saved: {
    booked_one: 'Appointment booked',
    booked_other: '{{count}} appointments booked',
    updated_one: 'Appointment updated',
    updated_other: '{{count}} appointments updated',
  },
  skipped: {
    booked: 'Skipped:',
    updated: "Couldn't be booked, so any appointment already there keeps its time:",
    openCalendar: 'Open calendar',
  },
  skipReasons: {
    conflict: 'the time is taken',
    time_off: 'time off',
    unavailable: "the service isn't available",
  },
} as const;
