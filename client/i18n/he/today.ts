import type { today as en } from '../en/today';
import type { Translation } from '../translation';

export const today: Translation<typeof en> = {
  greetings: {
    morning: 'בוקר טוב, {{name}}',
    afternoon: 'צהריים טובים, {{name}}',
    evening: 'ערב טוב, {{name}}',
  },
  assistant: 'עוזר',
  book: 'קביעה',
  figures: {
    appointments: 'תורים',
    expected: 'הכנסה צפויה',
    remaining: 'נותרו',
    booked: 'תפוסה',
  },
  tasks: {
    title: 'מחכה לכם',
    showHidden: 'עוד {{hiddenCount}}',
    loadFailed: 'חלק מהדברים שמחכים לכם לא נטענו.',
    declaration: 'הצהרת בריאות · {{time}}',
    read: 'צפייה',
    unsigned: 'חסרה חתימה של {{name}}',
    sign: 'החתמה',
    skipped: 'דילגנו על {{date}}: {{reason}}',
    dismiss: 'הסרה',
  },
  next: {
    title: 'התורים הבאים',
    none: 'אין תורים להיום',
    finished: 'אין עוד תורים להיום',
  },
  waitlist: {
    refilled_one: 'רשימת ההמתנה מילאה ביטול אחד',
    refilled_two: 'רשימת ההמתנה מילאה שני ביטולים',
    refilled_other: 'רשימת ההמתנה מילאה {{count}} ביטולים',
    period: 'השבוע.',
    periodWithValue: 'השבוע, בשווי {{amount}}.',
  },
  activity: {
    title: 'עדכונים מלקוחות',
    booked: '{{name}} קבע/ה תור',
    cancelled: '{{name}} ביטל/ה',
    justNow: 'הרגע',
    minutesAgo: 'לפני {{minutes}} דק׳',
    hoursAgo_one: 'לפני שעה',
    hoursAgo_two: 'לפני שעתיים',
    hoursAgo_other: 'לפני {{count}} שע׳',
    daysAgo_one: 'לפני יום',
    daysAgo_two: 'לפני יומיים',
    daysAgo_other: 'לפני {{count}} ימים',
  },
  due: {
    title: 'הגיע הזמן לתור',
    lastVisit: 'ביקור אחרון ב־{{date}}',
    usualInterval_one: 'בדרך כלל כל שבוע',
    usualInterval_two: 'בדרך כלל כל שבועיים',
    usualInterval_other: 'בדרך כלל כל {{count}} שבועות',
    sendLink: 'שליחת קישור לקביעת תור אל {{name}}',
    linkSent: 'נשלח קישור לקביעת תור',
    linkSentTo: 'קישור לקביעת תור נשלח אל {{name}}',
    showMore: 'להציג עוד',
    loadFailed: 'רשימת הלקוחות שהגיע זמנם לתור לא נטענה.',
  },
  checklist: {
    title: 'צעדים ראשונים',
    progress: '{{done}} מתוך {{total}}',
    done: 'בוצע',
    hasClient: {
      title: 'ייבוא הלקוחות',
      hint: 'מאנשי הקשר או מקובץ',
    },
    hasAppointment: {
      title: 'קביעת התור הראשון',
      hint: 'התזכורות נשלחות לבד',
    },
    hasOnlineBooking: {
      title: 'תור ראשון אונליין',
      hint: 'משתפים את הקישור בוואטסאפ או באינסטגרם',
    },
  },
};
