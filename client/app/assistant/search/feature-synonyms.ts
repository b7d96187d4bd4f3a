import type { Synonyms } from './synonyms';

/** Words that by themselves show that a question is about Kavua. */
export const featureSynonyms = {
  signed: {
    en: 'signed completed filled answered submitted declared',
    he: 'חתום חתומה חתמה חתם מילא ענתה הצהיר תשובה חתמו',
  },
  recurrence: {
    en: 'recurring recurrence repeat series standing every_week every_two every_three every_four every_month every_other regular biweekly recur fortnight fortnightly fixed permanent ongoing each_week every_sunday every_monday every_tuesday every_wednesday every_thursday every_friday',
    he: 'חוזר סדרה תור_קבוע כל_שבוע כל_שבועיים כל_שלושה כל_חודש שבועיים מחזורי קבועה קבועים קבועות תדירות קביעות פעם_בשבוע פעם_בחודש',
  },
  rebook: {
    en: 'rebook book_again next_visit next_appointment same_again again followup follow_up next_time next_one prebook rebooking',
    he: 'תור_הבא קבוע_שוב קובע_שוב תור_המשך שוב פעם_הבאה ביקור_הבא טיפול_הבא מחדש',
  },
  noShow: {
    en: 'noshow no_show didnt_show didnt_come didnt_turn never_showed never_came doesnt_show not_show didnt_arrive stood missed ghosted flake flaked bailed never_turned skipped not_showing hasnt_shown dont_show',
    he: 'לא_הגיע לא_מגיע אי_הגעה הבריז מבריז הברזה לא_בא לא_באה לא_הופיע ברז הבריזו נו_שואו פספס לא_התייצב אי_הופעה',
  },
  arrival: {
    en: 'arrive arrival check_in checked_in confirm confirmation approve showed_up rsvp attendance is_here shes_here hes_here turned_up',
    he: 'הגיע הגעה אישר אישור אשר מאשר נכנס נוכחות צק_אין מאושר',
  },
  timeOff: {
    en: 'vacation holiday time_off day_off days_off week_off sick abroad absence unavailable block_off block_out block_time dentist doctor maternity errand trip pto wedding funeral afternoon_off morning_off passover kippur sukkot reserve_duty flying',
    he: 'חופש חופשה מחלה חולה מילואים חול חג פסח היעדרות טס רופא סידורים חתונה טסה נוסע נסיעה סוכות כיפור אירוע נופש לא_זמין נעדר',
  },
  holidayEve: {
    en: 'holiday_eve eve erev close_early closing_early special_hour short_day half_day exception one_off temporary',
    he: 'ערב_חג ערב_פסח מוקדם מקוצר חריג חצי_יום זמני',
  },
  break: { en: 'break lunch', he: 'הפסקה צהריים' },
  offline: {
    en: 'offline no_internet without_internet wifi connection signal internet_down wi_fi network disconnected coverage outage no_reception',
    he: 'אופליין בלי_אינטרנט אין_אינטרנט ללא_אינטרנט קליטה חיבור רשת וויפיי ויפי ווייפיי גלישה לא_מקוון וויי_פיי',
  },
  note: {
    en: 'note formula comment memo jot remark preference shade',
    he: 'הערה נוסחה פורמולה תעד תיעוד מספר_צבע פתק העדפה גוון חמצן',
  },
  photo: {
    en: 'photo picture pic image camera gallery before_after and_after foto photograph snap shot album selfie',
    he: 'תמונה צלם מצלם צילום מצלמה גלריה ואחרי צילמתי אלבום',
  },
  form: {
    en: 'form declaration health consent waiver questionnaire allergy medical intake',
    he: 'טופס טפסים הצהרה בריאות שאלון אלרגיה רפואי הצהרת',
  },
  question: { en: 'question field', he: 'שאלה שאלות סעיף שדה' },
  privacy: {
    en: 'privacy gdpr permanently purge forgotten personal_data for_good forever completely',
    he: 'לצמיתות חוק_פרטיות לגמרי לתמיד סופית פרטיות',
  },
  merge: {
    en: 'merge duplicate twice combine dedupe double unify consolidate two_profile two_file two_record same_person',
    he: 'אחד_לקוח לאחד מאחד איחוד מזג ממזג מיזוג כפול כפילות פעמיים שני_כרטיס שני_תיק',
  },
  block: { en: 'block ban blacklist unblock bar banned', he: 'חסום חוסם חסימה חסמתי רשימה_שחורה' },
  import: {
    en: 'import migrate fresha vagaro square contact old_system bring_over bulk booksy address_book phonebook',
    he: 'ייבא מייבא ייבוא יבוא יבא אנשי_קשר פרשה מערכת_אחרת מערכת_קודמת מערכת_ישנה תוכנה בבת_אחת',
  },
  export: {
    en: 'export download backup back_up extract dump',
    he: 'ייצא מייצא ייצוא יצוא גיבוי גבות_נתונים הורדה',
  },
  waitlist: {
    en: 'waitlist waiting_list wait_list standby fully_booked waiting opens_up frees_up freed queue wait_for cancellation_list',
    he: 'רשימת_המתנה המתנה ממתין יתפנה מתפנה התפנה אין_מקום ממתינים סטנד יפנה',
  },
  reminder: { en: 'reminder remind nudge', he: 'תזכורת הזכיר תזכר מתזכר מזכירים' },
  template: {
    en: 'template wording phrasing word reword phrase phrased content tone',
    he: 'תבנית נוסח ניסוח טקסט תוכן נסח מנסח מלל משפט',
  },
  birthday: {
    en: 'birthday bday greeting birthdate birth wish congratulate greet',
    he: 'הולדת יומולדת ברכה מזל_טוב תאריך_לידה ברך מברך אחל איחול',
  },
  quiet: {
    en: 'quiet night disturb midnight overnight sleep asleep wake silence',
    he: 'שקט לילה חצות השתיק הפריע ישנים',
  },
  marketing: {
    en: 'marketing unsubscribe opt_out opt_in promotional promotion ad promo spam advertising advert newsletter mailing campaign optout',
    he: 'דיוור פרסומת שיווק שיווקי פרסומי פרסום ספאם תפוצה מבצעים',
  },
  charge: {
    en: 'charge checkout check_out ring_up collect bill take_payment ring_her ring_him settle',
    he: 'גבות גובה גובים גבייה חייב מחייב חיוב סגור_חשבון סוגר_חשבון גביתי חייבתי',
  },
  till: { en: 'till drawer cash_register the_register', he: 'קופה' },
  discount: {
    en: 'discount percent coupon cheaper voucher less reduce',
    he: 'הנחה אחוז פחות קופון הפחית מבצע',
  },
  split: {
    en: 'split half partly part divide rest remainder partial mixed',
    he: 'פצל מפצל פיצול חצי חלק שאר חלוקה מחלק מפוצל חלקי מעורב',
  },
  receipt: { en: 'receipt invoice', he: 'קבלה חשבונית' },
  refund: {
    en: 'refund void money_back reverse reimburse',
    he: 'החזר זיכוי זכות מזכה מזכים החזיר מחזיר',
  },
  tax: {
    en: 'tax vat dealer osek exempt licensed numbering patur murshe maam',
    he: 'מעמ עוסק מורשה פטור מספור מס חפ בעמ',
  },
  deposit: {
    en: 'deposit prepay prepayment upfront up_front down_payment booking_fee advance_payment',
    he: 'מקדמה פיקדון רצינות פקדון',
  },
  punchCard: {
    en: 'punch punchcard package bundle card pack pass membership prepaid',
    he: 'כרטיסייה כרטיסיה כרטיסיות מנוי חבילה כרטסת',
  },
  product: {
    en: 'product retail shampoo merchandise item conditioner cream serum oil pomade mask spray bottle inventory stock moisturizer',
    he: 'מוצר שמפו קרם מרכך סרום ווקס מסכה תכשיר מלאי סחורה פריט שמן ספריי בקבוק',
  },
  report: {
    en: 'report revenue income earn earning profit statistic stats analytics turnover made we_make chart graph performance breakdown',
    he: 'דוח הכנסה הכנסות הכנסתי הכנסנו הרווח הרווחתי רווח מחזור סטטיסטיקה עשינו רווחים פדיון גרף מרוויח הרוויח רווחי פילוח',
  },
  accountant: {
    en: 'accountant bookkeeper bookkeeping accounting cpa tax_advisor',
    he: 'רואה_חשבון רואת_חשבון הנהלת_חשבונות מנהלת_חשבונות יועץ_מס רוח מנהל_חשבונות יועצת_מס',
  },
  buffer: {
    en: 'buffer cleanup clean gap padding sterilize sanitize disinfect tidy prep turnaround breather breathing',
    he: 'מרווח ניקיון ניקוי התארגנות נקות חיטוי חטא באפר מנוחה לנשום',
  },
  processing: {
    en: 'processing develop sit developing dye bleach foil meanwhile parallel overlap idle',
    he: 'עיבוד ספיגה נספג זמן_המתנה יושב תופס במקביל בינתיים חפיפה השהיה',
  },
  invite: { en: 'invite invitation', he: 'הזמין מזמין הזמנה' },
  permission: {
    en: 'permission role access allow admin manager rights privilege',
    he: 'הרשאה תפקיד גישה הרשות מרשה מותר אפשר_לעובד מנהל לאפשר מאפשר',
  },
  link: {
    en: 'link qr url instagram barcode bio scan',
    he: 'קישור לינק ברקוד אינסטגרם ביו סריקה סרוק',
  },
  rules: { en: 'rule policy window deadline cutoff', he: 'כללים כללי מדיניות חוקים' },
  logo: { en: 'logo address brand', he: 'לוגו כתובת סמל מיתוג מיקום' },
  language: { en: 'language hebrew english russian arabic', he: 'שפה עברית אנגלית רוסית ערבית' },
  password: { en: 'password passcode pw pwd', he: 'סיסמה סיסמא' },
  signOut: {
    en: 'logout signout log_out sign_out log_off sign_off exit log_me sign_me',
    he: 'התנתק מתנתק התנתקות יציאה לצאת יוצא תנתק ניתוק לוג_אאוט',
  },
  verify: { en: 'verify verification validate unverified', he: 'אמת מאמת אימות מאומת' },
  due: {
    en: 'overdue due lapsed win_back come_back havent_been hasnt_been havent_come hasnt_come havent_booked bring_back stopped_coming inactive dormant disappeared retention a_while long_time havent_seen havent_visited ages',
    he: 'מזמן הרבה_זמן לא_חזר לא_היו נעלם לא_ביקר הפסיקו_להגיע רדום שימור נטש לא_פעיל התגעגענו',
  },
  voice: {
    en: 'voice microphone mic dictate dictation speak talk speech aloud loud audio',
    he: 'קול קולי מיקרופון הקליט מקליט הכתבה לדבר מדבר דיבור הקלטה',
  },
} satisfies Synonyms;
