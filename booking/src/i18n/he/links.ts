import type * as en from '../en/links';

export const appointment: typeof en.appointment = {
  booked: { title: 'התור נקבע', message: 'נתראה בקרוב, {{name}}. הפרטים בדרך לנייד שלך.' },
  moved: { title: 'התור הוזז', message: 'נתראה במועד החדש, {{name}}.' },
  confirmed: { title: 'תודה שאישרת הגעה', message: 'מחכים לך, {{name}}.' },
  upcoming: { title: 'התור שלך', message: 'נשמח לראות אותך, {{name}}.' },
  confirmArrival: 'אישור הגעה',
  addToCalendar: 'הוספה ליומן',
  reschedule: 'שינוי מועד',
  cancel: 'ביטול התור',
  bookAgain: 'קביעת תור חדש',
  beforeDeadline: {
    withoutDeposit: 'אפשר להזיז או לבטל כאן עד {{deadline}}.',
    withDeposit: 'בביטול עד {{deadline}} המקדמה מוחזרת.',
  },
  afterDeadline: {
    withoutDeposit: 'התור כבר קרוב, אז לשינוי או לביטול צריך להתקשר אלינו.',
    withDeposit: 'התור כבר קרוב, אז לשינוי צריך להתקשר אלינו. בביטול מאוחר מקדמה ששולמה לא מוחזרת.',
  },
  ended: {
    client: { title: 'התור בוטל', message: 'נשמח לראות אותך בפעם אחרת.' },
    business: { title: 'נאלצנו לבטל את התור', message: 'סליחה על אי הנוחות. אפשר לבחור מועד אחר.' },
    hold_expired: {
      title: 'התור כבר לא שמור',
      message: 'המקדמה לא אושרה בזמן, ולכן התור שוחרר. אם כבר שילמתם, התקשרו אלינו.',
    },
    no_show: { title: 'חבל שלא נפגשנו', message: 'אפשר לבחור מועד אחר.' },
    past: { title: 'מועד התור עבר', message: 'נשמח לראות אותך שוב.' },
  },
};

export const cancellation: typeof en.cancellation = {
  title: 'לבטל את התור?',
  message: 'התור שלך ב{{time}} יתפנה לאחרים.',
  deposit: {
    paid: 'המקדמה על סך {{amount}} תוחזר לך.',
    requested: 'אם כבר העברתם את המקדמה על סך {{amount}}, התקשרו אלינו לגבי ההחזר.',
  },
  action: 'כן, לבטל',
  dismiss: 'להשאיר את התור',
};

export const reschedule: typeof en.reschedule = {
  title: 'בחירת מועד חדש',
  intro: 'התור שלך ב{{time}} שמור עד שמאשרים מועד אחר.',
  action: 'להזיז ל{{time}}',
};

export const deposit: typeof en.deposit = {
  title: 'תשלום מקדמה של {{amount}}',
  countdown: 'התור שמור לך עוד',
  label: 'מקדמה',
  dueNow: 'מקדמה עכשיו',
  dueLater: 'יתרה ביום הטיפול',
  open: 'פתיחה',
  copy: 'העתקה',
  copied: 'הועתק',
  arrange: 'בתיאום איתנו',
  arrangeHint: 'במזומן או בדרך אחרת',
  claim: 'שילמתי',
  claimed: {
    title: 'אנחנו בודקים את התשלום',
    message: 'התור שמור לך עד {{deadline}}. כשהמקדמה תאושר, הדף הזה יתעדכן.',
  },
  statuses: {
    paid: 'שולמה, ויורדת מהמחיר',
    refund_due: 'תוחזר לך בקרוב',
    refunded: 'הוחזרה',
    forfeited: 'לא מוחזרת בביטול מאוחר או באי־הגעה',
  },
};

export const offer: typeof en.offer = {
  countdown: 'ההצעה בתוקף עוד',
  accept: 'קביעת התור',
  decline: 'לא, תודה',
  viewAppointment: 'לתור שלי',
  pending: { title: 'התפנה תור', message: 'הגיע תורך ברשימת ההמתנה. נשאר רק לאשר, והוא שלך.' },
  accepted: { title: 'כבר אישרת את ההצעה', message: 'כל הפרטים בדף התור.' },
  declined: { title: 'תודה שעדכנת', message: 'המקום שלך ברשימת ההמתנה נשמר לימים שבחרת.' },
  expired: { title: 'ההצעה כבר לא בתוקף', message: 'המקום שלך ברשימת ההמתנה נשמר לימים שבחרת.' },
  withdrawn: { title: 'התור הזה כבר לא פנוי', message: 'מצטערים. אפשר לחפש מועד אחר.' },
};

export const optOut: typeof en.optOut = {
  title: 'להפסיק לקבל פרסומות?',
  doneTitle: 'הוסרת מרשימת התפוצה',
  message: 'לא יישלחו אליך יותר מבצעים וברכות מאת {{business}}. הודעות על התורים שלך ימשיכו להגיע.',
  action: 'הסרה מרשימת התפוצה',
};

export const receipt: typeof en.receipt = {
  titles: {
    receipt: 'קבלה {{number}}',
    refund_receipt: 'קבלת זיכוי {{number}}',
    tax_invoice_receipt: 'חשבונית מס/קבלה {{number}}',
    credit_note: 'חשבונית זיכוי {{number}}',
  },
  methods: {
    cash: 'מזומן',
    bit: 'ביט',
    paybox: 'פייבוקס',
    transfer: 'העברה בנקאית',
    card_terminal: 'אשראי',
    deposit_credit: 'מקדמה ששולמה מראש',
  },
  quantity: 'כמות: {{quantity}}',
  discount: 'הנחה',
  received: 'שולם',
  refunded: 'הוחזר',
  vat: 'כולל מע״מ {{percent}}% בסך {{amount}}',
  voided: 'המסמך הזה בוטל.',
  download: 'הורדת PDF',
};
