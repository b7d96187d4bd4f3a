import type { Synonyms } from './synonyms';

/** Words that questions about anything else also use. */
export const subjectSynonyms = {
  money: { en: 'shekel nis ils', he: 'שקל שח' },
  attention: { en: 'attention summary overview dashboard', he: 'סיכום מחכה' },
  appointment: {
    en: 'appointment appt booking visit slot reservation session',
    he: 'תור פגישה ביקור',
  },
  client: {
    en: 'client customer guest woman lady someone people person kid child man guy',
    he: 'לקוח קליינט מישהו מישהי אנשים ילד ילדה בחורה גברת',
  },
  staff: {
    en: 'staff employee worker stylist barber team teammate technician tech hairdresser therapist beautician colleague hire receptionist member manicurist girl assistant',
    he: 'עובד צוות ספר מניקוריסט קוסמטיקאית פקידה מזכירה בנות שכיר',
  },
  service: {
    en: 'service treatment haircut cut manicure pedicure blowdry menu color colour gel nail brow beard highlight lash wax facial fade keratin',
    he: 'שירות טיפול תספורת מניקור פדיקור פן שרות צבע לק גל גבות זקן גוונים ריסים שעווה החלקה ציפורניים',
  },
  business: {
    en: 'business salon shop studio barbershop branch location',
    he: 'עסק מספרה סלון מכון סטודיו קליניקה סניף',
  },
  calendar: { en: 'calendar agenda diary schedule grid column', he: 'יומן לוז לוח' },
  week: { en: 'week weekly', he: 'שבוע שבועי' },
  day: { en: 'day daily date', he: 'יום ימים יומי תאריך' },
  today: { en: 'today tonight', he: 'היום' },
  time: { en: 'time hour duration length long longer minute', he: 'זמן שעה משך אורך דקות שעתיים' },
  hours: {
    en: 'hour open opening close closing closed shift working_hour work_hour working_day friday saturday shabbat sunday monday tuesday wednesday thursday',
    he: 'שעות פתיחה סגירה סוגר סגור פעילות משמרת שישי שבת ימי_עבודה בימי',
  },
  details: {
    en: 'detail info information phone number name profile',
    he: 'פרטים פרטי טלפון מספר שם נייד',
  },
  price: { en: 'price pricing cost pricelist', he: 'מחיר מחירון עלות עולה תעריף' },
  online: {
    en: 'online themselves website site internet self page her_own his_own their_own herself himself',
    he: 'אונליין לבד עצמם עצמן עצמה אינטרנט אתר דף עמוד בעצמו עצמאי',
  },
  message: {
    en: 'message text sms whatsapp notification notify',
    he: 'הודעה סמס וואטסאפ ווטסאפ וואצאפ ווצאפ מסרון',
  },
  account: { en: 'account user', he: 'חשבון משתמש' },
  data: { en: 'data everything information', he: 'נתונים מידע' },
  file: { en: 'file spreadsheet excel csv xlsx vcard', he: 'קובץ אקסל גיליון' },
  several: {
    en: 'several multiple two both together more_than combine same_appointment same_visit one_appointment one_visit',
    he: 'שני שתי יחד כמה_טיפול כמה_שירות וגם אותו_תור תור_אחד ביחד',
  },
  specific: {
    en: 'specific one_day particular single special just own different individual',
    he: 'מסוים ספציפי מיוחד חד_פעמי שונה שונות משלו משלה אישי',
  },
  payment: { en: 'pay payment paid transaction', he: 'תשלום שלם משלם שילם עסקה עסקאות' },
  method: { en: 'cash bit paybox credit transfer', he: 'מזומן ביט פייבוקס אשראי העברה' },
  history: {
    en: 'history past previous last_time yesterday log last ago',
    he: 'היסטוריה קודם עבר אתמול פעם_שעברה פעם_אחרונה אחרון',
  },
  amount: { en: 'how_much how_many total', he: 'כמה סך סיכום' },
  advance: {
    en: 'advance ahead notice minimum last_minute before far lead same_day until_when',
    he: 'מראש לפני רגע_אחרון מינימום קדימה הרגע_להרגע עד_מתי אותו_יום',
  },
  app: { en: 'app application interface', he: 'אפליקציה מערכת ממשק' },
} satisfies Synonyms;
