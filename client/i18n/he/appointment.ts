import type { appointment as en } from '../en/appointment';
import type { Translation } from '../translation';

export const appointment: Translation<typeof en> = {
  statuses: {
    requested: 'ממתין למקדמה',
    booked: 'נקבע',
    confirmed: 'אושר',
    arrived: 'הגיע/ה',
    completed: 'הושלם',
    cancelled: 'בוטל',
    no_show: 'לא הגיע/ה',
  },
  scope: {
    title: 'שינוי תור קבוע',
    single: 'רק התור הזה',
    singleHint: 'שאר התאריכים נשארים כמו שהם',
    following: 'התור הזה והבאים',
    followingHint: 'גם כל התאריכים הבאים ישתנו',
  },
  outsideHours: {
    title: 'מחוץ לשעות העבודה',
    message: 'התור ({{time}}) נופל על שעות סגורות, הפסקה או חופשה.',
    confirm: 'לקבוע בכל זאת',
    decline: 'חזרה',
  },
  saved: {
    booked_one: 'התור נקבע',
    booked_two: 'נקבעו שני תורים',
    booked_other: 'נקבעו {{count}} תורים',
    updated_one: 'התור עודכן',
    updated_two: 'עודכנו שני תורים',
    updated_other: 'עודכנו {{count}} תורים',
  },
  skipped: {
    booked: 'דילגנו על:',
    updated: 'לא הצלחנו לקבוע בתאריכים האלה, ותור שכבר היה נשאר בשעה שלו:',
    openCalendar: 'פתיחת היומן',
  },
  skipReasons: {
    conflict: 'השעה תפוסה',
    time_off: 'חופשה',
    unavailable: 'השירות לא זמין',
  },
};
