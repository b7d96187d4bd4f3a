import type { Synonyms } from './synonyms';

/** Words that questions about anything else also use. */
export const subjectSynonyms = {
  money: { en: 'shekel nis ils money', he: 'שקל שח כסף סכום' },
  attention: {
    en: 'attention summary overview dashboard task todo',
    he: 'סיכום משימה סקירה דשבורד',
  },
  appointment: {
    en: 'appointment appt booking visit slot reservation session apt meeting',
    he: 'תור פגישה ביקור מפגש טור',
  },
  client: {
    en: 'client customer guest woman lady someone people person kid child man guy somebody',
    he: 'לקוח קליינט מישהו מישהי אנשים ילד ילדה בחורה גברת בחור אישה',
  },
  staff: {
    en: 'staff employee worker stylist barber team teammate technician tech hairdresser therapist beautician colleague receptionist member manicurist girl assistant apprentice junior senior trainee coworker esthetician partner',
    he: 'עובד צוות ספר מניקוריסט קוסמטיקאית פקידה מזכירה בנות שכיר ספרית מעצב מתלמד עוזרת שותף מטפלת פדיקוריסט',
  },
  service: {
    en: 'service treatment haircut cut manicure pedicure blowdry menu color colour gel nail brow beard highlight lash wax facial fade keratin trim blow_dry mani pedi laser peeling perm massage microblading balayage shave',
    he: 'שירות טיפול תספורת מניקור פדיקור פן שרות צבע לק גל גבות זקן גוונים ריסים שעווה החלקה ציפורניים הסתפר מסתפר שורשים לייזר פילינג עיסוי תסרוקת גילוח איפור',
  },
  business: {
    en: 'business salon shop studio barbershop branch location clinic spa',
    he: 'עסק מספרה סלון מכון סטודיו קליניקה סניף',
  },
  calendar: { en: 'calendar agenda diary schedule grid column', he: 'יומן לוז לוח' },
  week: { en: 'week weekly', he: 'שבוע שבועי' },
  day: { en: 'day daily date', he: 'יום ימים יומי תאריך' },
  today: { en: 'today tonight', he: 'היום' },
  time: {
    en: 'time hour duration length long longer minute min',
    he: 'זמן שעה משך אורך דקות שעתיים מועד דקה',
  },
  hours: {
    en: 'hour open opening close closing closed shift working_hour work_hour working_day opened',
    he: 'שעות פתיחה סגירה סוגר סגור פעילות משמרת ימי_עבודה בימי פתוח',
  },
  details: {
    en: 'detail info information phone number name profile mobile surname cell',
    he: 'פרטים פרטי טלפון מספר שם נייד שם_משפחה',
  },
  price: {
    en: 'price pricing cost pricelist expensive fee',
    he: 'מחיר מחירון עלות עולה תעריף ייקר הוזיל תמחור יקר',
  },
  online: {
    en: 'online themselves website site internet self page her_own his_own their_own herself himself web by_themselves',
    he: 'אונליין לבד עצמם עצמן עצמה אינטרנט אתר דף עמוד בעצמו עצמאי עצמי',
  },
  message: {
    en: 'message text sms whatsapp notification notify msg',
    he: 'הודעה סמס וואטסאפ ווטסאפ וואצאפ ווצאפ מסרון',
  },
  account: { en: 'account user', he: 'חשבון משתמש' },
  data: { en: 'data everything information', he: 'נתונים מידע' },
  file: { en: 'file spreadsheet excel csv xlsx vcard', he: 'קובץ אקסל גיליון' },
  several: {
    en: 'several multiple two both together more_than combine same_appointment same_visit one_appointment one_visit plus also combo',
    he: 'שני שתי יחד כמה_טיפול כמה_שירות וגם אותו_תור תור_אחד ביחד גם משולב ברצף שלב',
  },
  specific: {
    en: 'specific one_day particular single special own different individual certain',
    he: 'מסוים ספציפי מיוחד חד_פעמי שונה שונות משלו משלה אישי הפעם',
  },
  payment: {
    en: 'pay payment paid transaction takings',
    he: 'תשלום שלם משלם שילם עסקה עסקאות שולם תקבול',
  },
  method: {
    en: 'cash bit paybox credit transfer bank',
    he: 'מזומן ביט פייבוקס אשראי העברה בנק בנקאית',
  },
  history: {
    en: 'history past previous last_time yesterday log last ago recent',
    he: 'היסטוריה קודם עבר אתמול פעם_שעברה פעם_אחרונה אחרון לאחרונה',
  },
  amount: { en: 'how_much how_many total', he: 'כמה סך סיכום' },
  advance: {
    en: 'advance ahead notice minimum last_minute before far lead same_day until_when',
    he: 'מראש לפני רגע_אחרון מינימום קדימה הרגע_להרגע עד_מתי אותו_יום',
  },
  app: { en: 'app application interface kavua software system', he: 'אפליקציה מערכת ממשק' },
  email: { en: 'email mail e_mail inbox', he: 'מייל אימייל דואל' },
  period: {
    en: 'month monthly year yearly annual quarter january february march april june july august september october november december',
    he: 'חודש חודשי שנה שנתי רבעון חודשיים ינואר פברואר מרץ אפריל מאי יוני יולי אוגוסט ספטמבר אוקטובר נובמבר דצמבר',
  },
  weekday: {
    en: 'sunday monday tuesday wednesday thursday friday saturday shabbat weekend',
    he: 'ראשון יום_שני ימי_שני שלישי רביעי חמישי שישי שבת מוצש',
  },
  tomorrow: { en: 'tomorrow tmrw', he: 'מחר מחרתיים' },
  timeOfDay: { en: 'morning afternoon evening noon pm', he: 'בוקר בקרים ערב' },
  between: { en: 'between', he: 'בין' },
  during: { en: 'while during middle', he: 'בזמן באמצע במהלך' },
  automatic: { en: 'automatic automatically auto', he: 'אוטומטי אוטומט' },
} satisfies Synonyms;
