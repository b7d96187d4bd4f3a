import type { account as en } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof en> = {
  title: 'החשבון שלי',
  language: 'שפה',
  languageRestart: 'האפליקציה תיפתח מחדש',
  verified: 'מאומת',
  verification: {
    title: 'כדאי לאמת את האימייל.',
    message: 'כך החשבון יישאר שלכם גם אם תשכחו את הסיסמה.',
    action: 'אימות',
    done: 'האימייל אומת',
  },
  password: {
    change: 'החלפת סיסמה',
    create: 'הגדרת סיסמה',
    createHint: 'כניסה בלי לחכות לקוד',
    current: 'הסיסמה הנוכחית',
    otherDevices: 'המכשירים האחרים שלכם ינותקו מהחשבון.',
  },
  businesses: {
    title: 'העסקים שלי',
    current: 'נוכחי',
    switch: 'מעבר',
    switchTo: 'מעבר אל {{name}}',
    switched: 'עברתם אל {{name}}',
    add: 'הוספת עסק',
    addHint: 'סניף נוסף או עסק משלכם',
  },
  join: {
    title: 'הצטרפות לעסק',
    hint: 'מאשרים הזמנה בעזרת קוד',
    message: 'הקלידו את הטלפון או האימייל שאליו הגיעה ההזמנה.',
    done: 'הצטרפתם לצוות',
  },
  signOut: {
    title: 'להתנתק?',
    message: 'היומן והלקוחות יימחקו מהמכשיר הזה ויישארו שמורים בחשבון.',
    pendingPhotos_one: 'תמונה אחת עוד לא עלתה. היא תגיע לתיק הלקוח רק כשתתחברו שוב במכשיר הזה.',
    pendingPhotos_two: 'שתי תמונות עוד לא עלו. הן יגיעו לתיק הלקוח רק כשתתחברו שוב במכשיר הזה.',
    pendingPhotos_other:
      '{{count}} תמונות עוד לא עלו. הן יגיעו לתיקי הלקוחות רק כשתתחברו שוב במכשיר הזה.',
  },
  deletion: {
    title: 'מחיקת החשבון',
    message:
      'פרטי הכניסה שלכם יימחקו ותנותקו מכל המכשירים. בעסקים שבהם אתם חלק מהצוות, השם שלכם יישאר ביומן ובמכירות הקודמות.',
    closesTitle: 'העסק ״{{name}}״ ייסגר.',
    closesMessage: 'אין לעסק בעלים נוספים. כדי שימשיך לפעול, הגדירו קודם מישהו מהצוות כבעלים.',
    booking: 'דף קביעת התור ייסגר וההודעות ייפסקו',
    team: 'לצוות לא תהיה יותר גישה',
    appointments_one: 'תור עתידי אחד יבוטל',
    appointments_two: 'שני תורים עתידיים יבוטלו',
    appointments_other: '{{count}} תורים עתידיים יבוטלו',
    appointmentsHint: 'הלקוחות לא יקבלו הודעה. כדאי לעדכן אותם ולהחזיר מקדמות קודם.',
    clients: 'תיקי הלקוחות יימחקו',
    clientsHint: 'כולל הערות, תמונות והצהרות בריאות',
    records: 'התשלומים והקבלות יישמרו',
    recordsHint: 'לא תוכלו לפתוח אותם, אז כדאי לייצא אותם קודם ממסך הדוחות.',
    passwordHint: 'כדי לוודא שזה אתם',
    codeHint: 'נשלח קוד אל {{address}} כדי לוודא שזה אתם.',
    submit: 'מחיקת החשבון שלי',
    confirmTitle: 'למחוק את החשבון?',
    confirmMessage: 'אי אפשר לבטל את הפעולה.',
    done: 'החשבון נמחק',
  },
};
