import type { Synonyms } from './synonyms';

/** What the user wants to do. */
export const actionSynonyms = {
  return: { en: 'back return', he: 'בחזרה' },
  upload: { en: 'upload bring transfer', he: 'העלות מעלה מעלים העביר מעביר' },
  perform: { en: 'perform offer assign', he: 'מבצע ביצוע שייך משייך' },
  require: { en: 'require required mandatory must force', he: 'חובה דרוש דורש חייבים' },
  write: { en: 'write record', he: 'כתוב כותב רשום רושם' },
  add: {
    en: 'add create new make register open set_up enter put insert another extra define save',
    he: 'הוסיף מוסיף הוספה אוסיף יצור יוצר יצירה חדש פתוח פותח פתיחה הכניס מכניס רשום רושם צרף מצרף נוסף עוד שמור שומר הקים מקים הזין מזין',
  },
  edit: {
    en: 'edit change update fix correct modify rename adjust set raise lower increase customize configure',
    he: 'ערוך עורך עריכה שנות משנה משנים שינוי עדכן מעדכן עדכון תקן מתקן החליף מחליף החלפה הגדיר מגדיר הגדרה העלות מעלה מעלים',
  },
  remove: {
    en: 'delete remove erase get_rid archive hide drop discontinue take_off take_her take_him',
    he: 'מחוק מוחק מחיקה ימחק אמחק הסיר מסיר הסרה הוריד מוריד העיף הסתיר',
  },
  stop: {
    en: 'stop disable turn_off no_longer anymore dont_want doesnt_want dont_let',
    he: 'הפסיק מפסיק כבות מכבה מכבים עצור לא_רוצה שלא',
  },
  book: {
    en: 'book schedule reserve booking put_her put_him fit squeeze pencil',
    he: 'קבוע קובע קביעה קבע יקבע שריין משריין הזמין מזמין הזמנה נקבע',
  },
  move: {
    en: 'move reschedule drag postpone shift push later earlier another_day another_time different_day different_time reassign swap',
    he: 'הזיז מזיז הזזה העביר מעביר דחות דוחה דוחים דחייה הקדים גרור גורר גרירה יום_אחר שעה_אחרת מקדים אחר_תור',
  },
  cancel: {
    en: 'cancel cancellation cancelled cancelling call_off cant_make cant_come not_coming',
    he: 'בטל מבטל ביטול ביטל יבטל התבטל מתבטל לא_תגיע לא_יגיע',
  },
  view: {
    en: 'see view show look check display read list',
    he: 'ראות רואה רואים הציג מציג תצוגה צפות צפייה בדוק בודק יראה תראה רשימה יראו בדיקה',
  },
  find: { en: 'find search look_up locate', he: 'חפש מחפש חיפוש מצוא מוצא אתר_לקוח מאתר לאתר' },
  send: {
    en: 'send resend share forward give print',
    he: 'שלוח שולח שליחה שלח שתף משתף שיתוף הדפיס מדפיס',
  },
  sell: { en: 'sell sale sold buy purchase', he: 'מכור מוכר מכירה קנות קונה קנתה' },
  use: {
    en: 'use redeem deduct remaining left used balance count counted',
    he: 'נצל מנצל ניצול ממש מימוש השתמש משתמש נקב מנקב ניקוב נשאר נותר יתרה ניקובים',
  },
  switch: { en: 'switch second other multiple between', he: 'עבור עובר מעבר החליף מחליף בין' },
  sign: {
    en: 'sign signature fill',
    he: 'חותם חתימה החתים מחתים תחתום חתם מלא ממלא תמלא מילוי לחתום',
  },
  mark: { en: 'mark status', he: 'סמן מסמן סימון סטטוס' },
  limit: { en: 'limit restrict prevent only', he: 'הגביל מגביל הגבלה מנוע מונע רק' },
  leave: {
    en: 'quit left leave fire fired deactivate resign let_go',
    he: 'עזב עוזב התפטר פיטר פיטרתי השבית משבית פיטור עזיבה',
  },
  fail: {
    en: 'fail failed undelivered not_delivered didnt_get didnt_receive never_got not_receiving not_getting not_sent didnt_arrive didnt_go wasnt_sent wasnt_delivered delivered delivery bounce not_arrive didnt_send',
    he: 'נכשל לא_קיבל לא_מקבל לא_נשלח לא_נמסר לא_יצא',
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
