import type { reports as en } from '../en/reports';
import type { Translation } from '../translation';

export const reports: Translation<typeof en> = {
  title: 'דוחות',
  export: 'ייצוא תשלומים לרואה החשבון',
  units: {
    week: 'שבוע',
    month: 'חודש',
    year: 'שנה',
    custom: 'טווח אחר',
  },
  previousPeriod: 'התקופה הקודמת',
  nextPeriod: 'התקופה הבאה',
  from: 'מתאריך',
  to: 'עד תאריך',
  revenue: 'הכנסות',
  change: {
    up: 'עלייה של {{percent}}%',
    down: 'ירידה של {{percent}}%',
    flat: 'ללא שינוי',
  },
  comparison: 'לעומת {{amount}} · {{period}}',
  showList: 'הצגת התרשים כרשימה',
  revenueBy: 'הכנסות לפי',
  dimensions: {
    method: 'אמצעי תשלום',
    staff: 'צוות',
    service: 'טיפול',
  },
  noPayments: 'אין תשלומים בתקופה הזו',
  appointments: 'תורים',
  appointmentTotal: '{{total}} בסך הכול',
  headlines: {
    completed: 'הושלמו',
    cancelled: 'בוטלו',
    no_show: 'לא הגיעו',
  },
  returningClients_one: 'לקוח חוזר אחד',
  returningClients_two: '2 לקוחות חוזרים',
  returningClients_other: '{{count}} לקוחות חוזרים',
  newClients_one: 'חדש אחד',
  newClients_two: '2 חדשים',
  newClients_other: '{{count}} חדשים',
  returningShare: 'שיעור הלקוחות החוזרים',
  emptyTitle: 'עוד אין נתונים לתקופה הזו',
  emptyMessage: 'הכנסות, תורים ולקוחות יופיעו כאן כשתקבעו תורים ותגבו תשלום.',
  openCalendar: 'מעבר ליומן',
};
