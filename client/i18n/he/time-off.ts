import type { timeOff as en } from '../en/time-off';
import type { Translation } from '../translation';

export const timeOff: Translation<typeof en> = {
  upcoming: 'חופשות קרובות',
  add: 'הוספת חופשה',
  addHint: 'חסימת שעה, יום או כמה ימים ביומן',
  empty: 'אין חופשות מתוכננות',
  emptyHint: 'חסמו זמן לחופשה או לסידורים, ולקוחות לא יוכלו לקבוע בו תור.',
  wholeBusiness: 'כל העסק',
  staff: 'למי',
  staffRequired: 'צריך לבחור למי החופשה',
  allDay: 'כל היום',
  startDate: 'מתאריך',
  endDate: 'עד תאריך',
  startTime: 'משעה',
  endTime: 'עד שעה',
  reason: 'סיבה (רק הצוות רואה)',
  reasonPlaceholder: 'חופשה, השתלמות, חג',
  effect: 'לקוחות לא יוכלו לקבוע תור בזמן הזה. תורים שכבר נקבעו נשארים.',
  endBeforeStart: 'הסיום צריך להיות אחרי ההתחלה',
  saved: 'החופשה נשמרה',
  removed: 'הוסר',
  removal: {
    timeOff: { title: 'להסיר את החופשה?', message: 'לקוחות יוכלו שוב לקבוע תור בזמן הזה.' },
    dateHours: {
      title: 'להסיר את השעות המיוחדות?',
      message: 'התאריך יחזור לשעות הפעילות הרגילות.',
    },
  },
  overlap: {
    title: 'תורים שכבר נקבעו',
    count_one: 'תור אחד נקבע בזמן הזה.',
    count_two: 'שני תורים נקבעו בזמן הזה.',
    count_other: '{{count}} תורים נקבעו בזמן הזה.',
    hint: 'שום תור לא בוטל. לחצו על תור כדי להזיז או לבטל אותו.',
    resolved: 'הוזז או בוטל',
  },
  dateHours: {
    title: 'שעות מיוחדות',
    add: 'קביעת שעות לתאריך',
    date: 'תאריך',
    empty: 'כל הימים בשעות הרגילות',
    emptyHint: 'אפשר לסגור מוקדם בערב חג, או לפתוח ביום חופשי.',
    effect: 'השעות האלה מחליפות את השעות הרגילות בתאריך הזה. תורים שכבר נקבעו נשארים.',
  },
};
