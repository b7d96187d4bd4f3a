import type { more as en } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof en> = {
  bookingLink: 'קישור לקביעת תור וקוד QR',
  sections: { business: 'העסק', booking: 'קביעת תור אונליין', clients: 'לקוחות' },
  items: {
    Waitlist: { title: 'רשימת המתנה', subtitle: 'מי מחכה לתור שיתפנה' },
    Messages: { title: 'הודעות', subtitle: 'מה נשלח ומה הגיע' },
    TimeOff: { title: 'חופשות וחסימות', subtitle: 'חופשות, חגים ושעות מיוחדות' },
    Reports: { title: 'דוחות', subtitle: 'הכנסות, תורים ולקוחות' },
    Staff: { title: 'צוות והרשאות', subtitle: 'מי בצוות ומה מותר לכל תפקיד' },
    Services: { title: 'טיפולים', subtitle: 'מחירים, משך ומקדמות' },
    Products: { title: 'מוצרים', subtitle: 'מוצרים למכירה וכרטיסיות' },
    Settings: { title: 'הגדרות', subtitle: 'קישור לקביעת תור, עסק וחשבון' },
    Assistant: { title: 'עוזר', subtitle: 'שואלים איך עושים כל דבר' },
    BusinessProfile: { title: 'פרטי העסק', subtitle: 'שם, לוגו, טלפון וכתובת' },
    BusinessHours: { title: 'שעות פעילות', subtitle: 'ימי עבודה והפסקות' },
    PaymentSettings: { title: 'תשלומים וקבלות', subtitle: 'פרטי עוסק, ביט, פייבוקס ובנק' },
    BookingLink: { title: 'קישור לקביעת תור', subtitle: 'לשיתוף או לסריקת קוד QR' },
    BookingRules: { title: 'כללי קביעת תור', subtitle: 'כמה זמן מראש ועד מתי מבטלים' },
    MessageSettings: { title: 'תזכורות והודעות', subtitle: 'תזמון, נוסח וברכות יום הולדת' },
    FormQuestions: { title: 'הצהרת בריאות', subtitle: 'השאלות שהלקוחות חותמים עליהן' },
    ImportClients: { title: 'ייבוא לקוחות', subtitle: 'מאנשי הקשר או מקובץ' },
    ExportData: { title: 'ייצוא נתונים', subtitle: 'לקוחות ותורים בקובץ אקסל' },
    Account: { title: 'החשבון שלי', subtitle: 'שפה, סיסמה והתנתקות' },
  },
};
