import type { Synonyms } from './synonyms';

/** Words that by themselves show that a question is about Kavua. */
export const featureSynonyms = {
  signed: { en: 'signed', he: 'חתום חתומה חתמה' },
  recurrence: {
    en: 'recurring recurrence repeat series standing every_week every_two every_three every_four every_month every_other regular biweekly',
    he: 'חוזר סדרה תור_קבוע כל_שבוע כל_שבועיים כל_שלושה כל_חודש שבועיים מחזורי',
  },
  rebook: {
    en: 'rebook book_again next_visit next_appointment same_again again',
    he: 'תור_הבא קבוע_שוב קובע_שוב תור_המשך שוב',
  },
  noShow: {
    en: 'noshow no_show didnt_show didnt_come didnt_turn never_showed never_came doesnt_show not_show didnt_arrive stood missed',
    he: 'לא_הגיע לא_מגיע אי_הגעה הבריז מבריז הברזה לא_בא לא_באה לא_הופיע',
  },
  arrival: {
    en: 'arrive arrival check_in checked_in confirm confirmation approve showed_up',
    he: 'הגיע הגעה אישר אישור אשר מאשר נכנס',
  },
  timeOff: {
    en: 'vacation holiday time_off day_off days_off week_off sick away abroad absence unavailable block_off block_out block_time dentist doctor',
    he: 'חופש חופשה מחלה חולה מילואים חול חג פסח היעדרות טס רופא סידורים חתונה',
  },
  holidayEve: {
    en: 'holiday_eve eve erev close_early closing_early special_hour',
    he: 'ערב_חג ערב_פסח מוקדם מקוצר',
  },
  break: { en: 'break lunch', he: 'הפסקה צהריים' },
  offline: {
    en: 'offline no_internet without_internet wifi connection signal internet_down',
    he: 'אופליין בלי_אינטרנט אין_אינטרנט ללא_אינטרנט קליטה חיבור רשת',
  },
  note: { en: 'note formula comment memo jot', he: 'הערה נוסחה פורמולה תעד תיעוד מספר_צבע' },
  photo: {
    en: 'photo picture pic image camera gallery before_after and_after foto',
    he: 'תמונה צלם מצלם צילום מצלמה גלריה ואחרי',
  },
  form: {
    en: 'form declaration health consent waiver questionnaire allergy medical',
    he: 'טופס טפסים הצהרה בריאות שאלון אלרגיה רפואי',
  },
  question: { en: 'question', he: 'שאלה שאלות' },
  privacy: {
    en: 'privacy gdpr permanently purge forgotten personal_data',
    he: 'לצמיתות חוק_פרטיות',
  },
  merge: {
    en: 'merge duplicate twice combine',
    he: 'אחד_לקוח לאחד מאחד איחוד מזג ממזג מיזוג כפול כפילות פעמיים',
  },
  block: { en: 'block ban blacklist unblock', he: 'חסום חוסם חסימה' },
  import: {
    en: 'import migrate fresha vagaro square contact old_system bring_over',
    he: 'ייבא מייבא ייבוא יבוא יבא אנשי_קשר פרשה מערכת_אחרת מערכת_קודמת מערכת_ישנה תוכנה',
  },
  export: { en: 'export download backup back_up', he: 'ייצא מייצא ייצוא יצוא גיבוי גבות_נתונים' },
  waitlist: {
    en: 'waitlist waiting_list wait_list standby fully_booked waiting opens_up frees_up freed',
    he: 'רשימת_המתנה המתנה ממתין יתפנה מתפנה התפנה אין_מקום',
  },
  reminder: { en: 'reminder remind', he: 'תזכורת הזכיר' },
  template: { en: 'template wording phrasing word say', he: 'תבנית נוסח ניסוח טקסט תוכן' },
  birthday: {
    en: 'birthday bday greeting birthdate birth',
    he: 'הולדת יומולדת ברכה מזל_טוב תאריך_לידה',
  },
  quiet: { en: 'quiet night disturb', he: 'שקט לילה' },
  marketing: {
    en: 'marketing unsubscribe opt_out opt_in promotional promotion ad promo spam',
    he: 'דיוור פרסומת שיווק שיווקי פרסומי',
  },
  charge: {
    en: 'charge checkout check_out ring_up collect bill take_payment ring_her ring_him',
    he: 'גבות גובה גובים גבייה חייב מחייב חיוב סגור_חשבון סוגר_חשבון',
  },
  till: { en: 'till drawer cash_register the_register', he: 'קופה' },
  discount: { en: 'discount percent coupon cheaper', he: 'הנחה אחוז' },
  split: { en: 'split half partly part', he: 'פצל מפצל פיצול חצי חלק' },
  receipt: { en: 'receipt invoice', he: 'קבלה חשבונית' },
  refund: { en: 'refund void money_back reverse', he: 'החזר זיכוי זכות מזכה מזכים החזיר מחזיר' },
  tax: { en: 'tax vat dealer osek exempt licensed numbering', he: 'מעמ עוסק מורשה פטור מספור' },
  deposit: {
    en: 'deposit prepay prepayment upfront up_front down_payment',
    he: 'מקדמה פיקדון רצינות',
  },
  punchCard: {
    en: 'punch punchcard package bundle card pack',
    he: 'כרטיסייה כרטיסיה כרטיסיות מנוי חבילה',
  },
  product: { en: 'product retail shampoo merchandise item', he: 'מוצר שמפו קרם' },
  report: {
    en: 'report revenue income earn earning profit statistic stats analytics turnover money made we_make i_make',
    he: 'דוח הכנסה הכנסות הכנסתי הכנסנו הרווח הרווחתי רווח מחזור סטטיסטיקה כסף עשינו רווחים',
  },
  accountant: {
    en: 'accountant bookkeeper bookkeeping accounting',
    he: 'רואה_חשבון רואת_חשבון הנהלת_חשבונות מנהלת_חשבונות יועץ_מס',
  },
  buffer: { en: 'buffer cleanup clean gap', he: 'מרווח ניקיון ניקוי התארגנות' },
  processing: {
    en: 'processing develop sit developing',
    he: 'עיבוד ספיגה נספג זמן_המתנה יושב תופס',
  },
  invite: { en: 'invite invitation', he: 'הזמין מזמין הזמנה' },
  permission: { en: 'permission role access allow', he: 'הרשאה תפקיד גישה' },
  link: { en: 'link qr url instagram barcode bio', he: 'קישור לינק ברקוד אינסטגרם ביו' },
  rules: { en: 'rule policy window deadline', he: 'כללים כללי מדיניות חוקים חלון' },
  logo: { en: 'logo address', he: 'לוגו כתובת' },
  language: { en: 'language hebrew english', he: 'שפה עברית אנגלית' },
  password: { en: 'password passcode', he: 'סיסמה סיסמא' },
  signOut: {
    en: 'logout signout log_out sign_out log_off',
    he: 'התנתק מתנתק התנתקות יציאה לצאת יוצא',
  },
  verify: { en: 'verify verification', he: 'אמת מאמת אימות' },
  due: {
    en: 'overdue due lapsed win_back come_back havent_been hasnt_been havent_come hasnt_come havent_booked bring_back stopped_coming',
    he: 'מזמן הרבה_זמן לא_חזר לא_היו נעלם לא_ביקר הפסיקו_להגיע',
  },
  voice: {
    en: 'voice microphone mic dictate dictation speak talk',
    he: 'קול קולי מיקרופון הקליט מקליט הכתבה לדבר מדבר',
  },
} satisfies Synonyms;
