import type { Synonyms } from './synonyms';

/** What the user wants to do. */
export const actionSynonyms = {
  add: {
    en: 'add create new make register open set_up enter put insert another extra define',
    he: 'הוסיף מוסיף הוספה אוסיף יצור יוצר יצירה חדש פתוח פותח פתיחה הכניס מכניס רשום רושם צרף מצרף נוסף עוד',
  },
  edit: {
    en: 'edit change update fix correct modify rename adjust set raise lower increase customize configure',
    he: 'ערוך עורך עריכה שנות משנה משנים שינוי עדכן מעדכן עדכון תקן מתקן החליף מחליף החלפה הגדיר מגדיר הגדרה העלות מעלה מעלים',
  },
  remove: {
    en: 'delete remove erase get_rid archive hide drop discontinue',
    he: 'מחוק מוחק מחיקה ימחק אמחק הסיר מסיר הסרה הוריד מוריד העיף הסתיר',
  },
  stop: { en: 'stop disable turn_off no_longer anymore', he: 'הפסיק מפסיק כבות מכבה מכבים עצור' },
  book: {
    en: 'book schedule reserve booking',
    he: 'קבוע קובע קביעה קבע יקבע שריין משריין הזמין מזמין הזמנה',
  },
  move: {
    en: 'move reschedule drag postpone shift push later earlier another_day another_time different_day different_time reassign',
    he: 'הזיז מזיז הזזה העביר מעביר דחות דוחה דוחים דחייה הקדים גרור גורר גרירה יום_אחר שעה_אחרת',
  },
  cancel: {
    en: 'cancel cancellation cancelled cancelling call_off',
    he: 'בטל מבטל ביטול ביטל יבטל התבטל מתבטל',
  },
  view: {
    en: 'see view show look check display read where list',
    he: 'ראות רואה רואים הציג מציג תצוגה צפות צפייה בדוק בודק איפה יראה תראה רשימה',
  },
  find: { en: 'find search look_up locate', he: 'חפש מחפש חיפוש מצוא מוצא אתר_לקוח' },
  send: {
    en: 'send resend share forward give print',
    he: 'שלוח שולח שליחה שלח שתף משתף שיתוף הדפיס מדפיס',
  },
  sell: { en: 'sell sale sold buy purchase', he: 'מכור מוכר מכירה קנות קונה קנתה' },
  use: {
    en: 'use redeem deduct remaining left used balance',
    he: 'נצל מנצל ניצול ממש מימוש השתמש משתמש נקב מנקב ניקוב נשאר נותר יתרה',
  },
  switch: {
    en: 'switch second other two multiple between',
    he: 'עבור עובר מעבר החליף מחליף שני בין',
  },
  sign: {
    en: 'sign signature fill signed',
    he: 'חתום חותם חתימה החתים מחתים תחתום חתם מלא ממלא תמלא מילוי',
  },
  mark: { en: 'mark status', he: 'סמן מסמן סימון סטטוס' },
  limit: { en: 'limit restrict prevent only', he: 'הגביל מגביל הגבלה מנוע מונע רק' },
  leave: {
    en: 'quit left leave fire fired deactivate resign let_go',
    he: 'עזב עוזב התפטר פיטר פיטרתי השבית משבית',
  },
  fail: {
    en: 'fail failed undelivered not_delivered didnt_get didnt_receive never_got not_receiving not_getting not_sent didnt_arrive didnt_go wasnt_sent wasnt_delivered delivered delivery bounce',
    he: 'נכשל לא_קיבל לא_מקבל לא_נשלח לא_נמסר נשלח נמסר',
  },
  mistake: {
    en: 'mistake wrong accident accidentally undo twice error',
    he: 'טעות טעיתי שגוי לא_נכון פעמיים',
  },
  forget: {
    en: 'forgot forget lost reset recover remember cant_log cant_sign',
    he: 'שכח שכחתי אפס מאפס איפוס שחזר שחזור זוכר',
  },
} satisfies Synonyms;
