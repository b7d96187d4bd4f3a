import type * as en from '../en/booking';

export const time: typeof en.time = {
  title: 'מתי נוח לך?',
  anyone: 'לא משנה מי',
  staffFor: 'אצל מי: {{service}}',
  date: 'תאריך',
  unavailableDate: '{{date}}, אין תורים פנויים',
  week: { show: 'שבוע', previous: 'השבוע הקודם', next: 'השבוע הבא' },
  month: { show: 'חודש', previous: 'החודש הקודם', next: 'החודש הבא' },
  recommended: 'שעות מומלצות',
  morning: 'בוקר',
  afternoon: 'צהריים',
  evening: 'ערב',
  chooseHint: 'בחרו שעה',
  dayFull: 'אין תורים פנויים ביום הזה',
  allFull: 'אין כרגע תורים פנויים',
  goToDate: 'יש מקום ב{{date}}',
  nothingFits: 'לא מצאת זמן מתאים?',
  slotTaken: 'התור הזה בדיוק נתפס. בחרו שעה אחרת, הפרטים שמילאתם נשמרו.',
};

export const details: typeof en.details = {
  title: 'הפרטים שלך',
  intro: 'בלי הרשמה ובלי סיסמה.',
  rebookingTitle: 'כיף שחזרת',
  rebookingIntro: 'נאמת את מספר הנייד ונציג את הטיפול מהפעם הקודמת.',
  name: 'שם מלא',
  nameRequired: 'צריך למלא שם.',
  phone: 'מספר נייד',
  phoneHint: 'נשלח למספר הזה קוד בוואטסאפ או ב־SMS.',
  phoneRequired: 'צריך למלא מספר נייד.',
  sendCode: 'שליחת קוד',
  verificationExpired: 'עבר קצת זמן, אז צריך לאמת שוב את המספר. הפרטים שמילאתם נשמרו.',
};

export const code: typeof en.code = {
  title: 'מה הקוד שקיבלת?',
  intro: 'שלחנו אותו אל {{phone}} בוואטסאפ או ב־SMS.',
  label: 'קוד בן 6 ספרות',
  noCode: 'לא הגיע?',
  resend: 'שליחת קוד חדש',
  resendIn: 'קוד חדש בעוד {{time}}',
  resent: 'קוד חדש בדרך.',
  wrongNumber: 'טעות במספר?',
  changeNumber: 'לתיקון',
};

export const review: typeof en.review & { cancelWindow_two: string } = {
  booking: { title: 'רגע לפני שקובעים', action: 'קביעת התור' },
  waitlist: { title: 'רגע לפני שנרשמים', action: 'הצטרפות לרשימת ההמתנה' },
  recipient: 'למי התור?',
  editName: 'עריכת השם',
  someoneElse: 'למישהו אחר',
  marketingOptIn: 'אשמח לקבל מבצעים וברכת יום הולדת מאת {{business}}',
  deposit:
    'כדי לשריין את התור משלמים מקדמה של {{amount}}, והיא יורדת מהמחיר. נשמור לך את השעה בזמן התשלום.',
  cancelWindow_zero: 'אפשר להזיז או לבטל אונליין עד תחילת התור.',
  cancelWindow_one: 'אפשר להזיז או לבטל אונליין עד שעה לפני התור.',
  cancelWindow_two: 'אפשר להזיז או לבטל אונליין עד שעתיים לפני התור.',
  cancelWindow_other: 'אפשר להזיז או לבטל אונליין עד {{count}} שעות לפני התור.',
  afterWindow: {
    withoutDeposit: 'לשינוי מאוחר יותר צריך להתקשר אלינו.',
    withDeposit: 'בביטול מאוחר יותר המקדמה לא מוחזרת.',
  },
  alreadyBooked:
    'התור הקודם שביקשת כן נקבע, והפרטים נשלחו אליך בהודעה. המשיכו רק אם אתם רוצים תור נוסף.',
  blocked: { title: 'התקשרו אלינו לקביעת תור', message: 'את התור הזה אי אפשר לקבוע אונליין.' },
};

export const waitlist: typeof en.waitlist = {
  title: 'רשימת המתנה',
  join: 'הצטרפות לרשימת ההמתנה',
  intro: 'בחרו את הימים שמתאימים לכם. אם יתפנה תור, נשלח הודעה.',
  service: 'לאיזה טיפול להמתין',
  from: 'מתאריך',
  to: 'עד תאריך',
  joined: {
    title: 'נרשמת לרשימת ההמתנה',
    message: 'אם יתפנה תור נשלח לך הודעה, ותהיה לך שעה לאשר אותו.',
    action: 'למועדים אחרים',
  },
};

export const form: typeof en.form = {
  title: 'הצהרת בריאות',
  intro: 'עבור {{name}}. כך נוודא שהטיפול מתאים ובטוח.',
  yes: 'כן',
  no: 'לא',
  details: 'פירוט (לא חובה)',
  answerRequired: 'צריך לבחור כן או לא.',
  signWithFinger: 'חתימה באצבע',
  signatureArea: 'אזור החתימה',
  signatureRequired: 'חסרה חתימה.',
  clear: 'ניקוי',
  typeInstead: 'הקלדת שם במקום חתימה',
  drawInstead: 'חתימה באצבע במקום הקלדה',
  typedName: 'הקלידו שם מלא כחתימה',
  privacy: 'רק הצוות של {{business}} רואה את התשובות.',
  privacyAction: 'איך הן נשמרות',
  privacyTitle: 'איך התשובות שלך נשמרות',
  signAndBook: 'חתימה וקביעת התור',
  signAndSend: 'חתימה ושליחה',
  signed: {
    title: 'הצהרת הבריאות נחתמה',
    message: 'תודה. אם משהו במצב הבריאותי משתנה, עדכנו אותנו לפני הטיפול.',
  },
};
