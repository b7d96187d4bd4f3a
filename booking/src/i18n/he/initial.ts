import type * as en from '../en/initial';

export const common: typeof en.common = {
  accessibility: 'נגישות',
  back: 'חזרה',
  call: 'חיוג',
  callBusiness: 'התקשרו אלינו',
  callPhone: 'חיוג אל {{phone}}',
  close: 'סגירה',
  continue: 'המשך',
  dateAtTime: '{{date}} ב־{{time}}',
  directions: 'ניווט',
  languageName: 'עברית',
  loadFailed: 'לא הצלחנו לטעון',
  loading: 'בטעינה',
  offline: 'אין חיבור לאינטרנט',
  poweredBy: 'מופעל על ידי קבוע',
  privacy: 'פרטיות',
  progress: 'התקדמות בקביעת התור',
  retry: 'לנסות שוב',
  total: 'סה״כ',
  withStaff: 'אצל {{name}}',
  errors: {
    offline: 'אין חיבור לאינטרנט. בדקו את החיבור ונסו שוב.',
    timeout: 'זה לוקח יותר מדי זמן. נסו שוב.',
    unexpected: 'משהו השתבש. נסו שוב.',
  },
  not_found: {
    title: 'לא מצאנו את הדף',
    message: 'בדקו שהקישור הועתק במלואו, או בקשו מהעסק קישור חדש.',
  },
  link_expired: {
    title: 'הקישור כבר לא בתוקף',
    message: 'כדי לשמור על הפרטים שלך, הקישורים פעילים לזמן מוגבל. אפשר לבקש מהעסק קישור חדש.',
  },
};

export const services: typeof en.services = {
  category: 'קטגוריה',
  chooseHint: 'בחרו טיפול אחד או יותר',
  chooseTime: 'לבחירת מועד',
  closed: 'סגור',
  closedNow: 'סגור עכשיו · אפשר לקבוע תור בכל שעה',
  deposit: 'מקדמה {{amount}}',
  fromPrice: 'החל מ־{{price}}',
  limit: 'אפשר לקבוע עד {{limit}} טיפולים בתור אחד.',
  openUntil: 'פתוח היום עד {{time}}',
  openingHours: 'שעות פתיחה',
  otherCategory: 'עוד',
  removed: 'טיפול שבחרת כבר לא זמין לקביעה אונליין.',
  services: 'טיפולים',
  visitUs: 'איפה ומתי',
  yourVisit: 'התור שלך',
  empty: {
    title: 'עוד אי אפשר לקבוע תור אונליין',
    message: 'התקשרו אלינו ונמצא זמן שמתאים לכם.',
  },
  rebooking: {
    prompt: 'כבר היית אצלנו? לטיפול הקבוע שלך',
    welcome: 'כיף שחזרת, {{name}}',
    action: 'לקבוע שוב אותו דבר',
    noHistory: 'המספר אומת. לא מצאנו ביקור קודם, אז בחרו טיפול מהרשימה.',
  },
};
