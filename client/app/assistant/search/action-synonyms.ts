import type { Synonyms } from './synonyms';

/** What the user wants to do. */
export const actionSynonyms = {
  return: { en: 'back return returned', he: 'בחזרה חזרה החזיר מחזיר הוחזר החזרתי החזרה' },
  upload: {
    en: 'upload bring transfer load pull',
    he: 'העלות מעלה מעלים העביר מעביר טעון טוען הביא מביא משוך',
  },
  perform: {
    en: 'perform offer assign provide skill specialize qualified',
    he: 'מבצע ביצוע שייך משייך בצע נותן הציע מציע מתמחה',
  },
  require: {
    en: 'require required mandatory must force compulsory obligatory oblige insist have_to has_to requirement demand',
    he: 'חובה דרוש דורש חייבים מצריך הכריח מכריח תנאי חייב',
  },
  write: {
    en: 'write record wrote written log document',
    he: 'כתוב כותב רשום רושם רשמתי כתבתי כתיבה רישום תעד מתעד',
  },
  add: {
    en: 'add create new make register open set_up enter put insert another extra define save setup build introduce additional onboard',
    he: 'הוסיף מוסיף הוספה אוסיף יצור יוצר יצירה חדש פתוח פותח פתיחה הכניס מכניס רשום רושם צרף מצרף נוסף עוד שמור שומר הקים מקים הזין מזין הוספתי יצרתי בנות_חבילה בונה הקמה הזנה קליטת הכין',
  },
  edit: {
    en: 'edit change update fix correct modify rename adjust set raise lower increase customize configure alter replace rewrite personalize tweak amend',
    he: 'ערוך עורך עריכה שנות משנה משנים שינוי עדכן מעדכן עדכון תקן מתקן החליף מחליף החלפה הגדיר מגדיר הגדרה העלות מעלה מעלים שינה שינתה שיניתי החלפתי תיקון התאים התאמה ישתנה',
  },
  remove: {
    en: 'delete remove erase get_rid archive hide drop discontinue take_off take_her take_him wipe scrap clear deletion removal',
    he: 'מחוק מוחק מחיקה ימחק אמחק הסיר מסיר הסרה הוריד מוריד העיף הסתיר הסרתי מחקתי מחק היפטר נפטרים',
  },
  stop: {
    en: 'stop disable turn_off no_longer anymore dont_want doesnt_want dont_let switch_off shut_off mute pause',
    he: 'הפסיק מפסיק כבות מכבה מכבים עצור לא_רוצה שלא כיבוי הפסקת_שליחה עוצר לא_מעוניין',
  },
  book: {
    en: 'book schedule reserve booking put_her put_him fit squeeze pencil slot_in',
    he: 'קבוע קובע קביעה קבע יקבע שריין משריין הזמין מזמין הזמנה נקבע קבעתי שבץ משבץ שיבוץ זימון זמן_תור אקבע תקבע',
  },
  move: {
    en: 'move reschedule drag postpone shift push later earlier another_day another_time different_day different_time reassign swap bump delay forward_by resched switch_time bring_forward',
    he: 'הזיז מזיז הזזה העביר מעביר דחות דוחה דוחים דחייה הקדים גרור גורר גרירה יום_אחר שעה_אחרת מקדים אחר_תור הזזתי העברתי תזיז אזיז נדחה הקדמה מועד_אחר מקדימה יותר_מאוחר יותר_מוקדם',
  },
  cancel: {
    en: 'cancel cancellation cancelled cancelling call_off cant_make cant_come not_coming backed_out wont_come isnt_coming',
    he: 'בטל מבטל ביטול ביטל יבטל התבטל מתבטל לא_תגיע לא_יגיע בוטל בטלתי אבטל תבטל לא_יבוא לא_תבוא בתל',
  },
  view: {
    en: 'see view show look check display read list review browse',
    he: 'ראות רואה רואים הציג מציג תצוגה צפות צפייה בדוק בודק יראה תראה רשימה יראו בדיקה תראי אראה הראות מראה הסתכל מסתכל',
  },
  find: {
    en: 'find search look_up locate lookup pull_up',
    he: 'חפש מחפש חיפוש מצוא מוצא אתר_לקוח מאתר לאתר אמצא איתור שלוף',
  },
  send: {
    en: 'send resend share forward give print sent',
    he: 'שלוח שולח שליחה שלח שתף משתף שיתוף הדפיס מדפיס נשלח ישלח יישלח תשלח',
  },
  sell: {
    en: 'sell sale sold buy purchase bought',
    he: 'מכור מוכר מכירה קנות קונה קנתה רכש רכישה רכוש רוכש מכרתי קנה קנייה',
  },
  use: {
    en: 'use redeem deduct remaining left used balance count counted remain valid expire',
    he: 'נצל מנצל ניצול ממש מימוש השתמש משתמש נקב מנקב ניקוב נשאר נותר יתרה ניקובים נשארו תוקף מנוקב נוצל',
  },
  switch: { en: 'switch second multiple toggle', he: 'עבור עובר מעבר החליף מחליף' },
  sign: {
    en: 'sign signature fill complete',
    he: 'חותם חתימה החתים מחתים תחתום חתם מלא ממלא תמלא מילוי לחתום יחתום ימלא החתמה',
  },
  mark: { en: 'mark status flag tick', he: 'סמן מסמן סימון סטטוס סימנתי' },
  limit: {
    en: 'limit restrict prevent only restriction forbid shouldnt',
    he: 'הגביל מגביל הגבלה מנוע מונע רק בלבד אסור',
  },
  leave: {
    en: 'quit left leave fire fired deactivate resign let_go former ex retire sacked dismissed',
    he: 'עזב עוזב התפטר פיטר פיטרתי השבית משבית פיטור עזיבה פטר מפטר לשעבר השבתה עזוב',
  },
  fail: {
    en: 'fail failed undelivered not_delivered didnt_get didnt_receive never_got not_receiving not_getting not_sent didnt_arrive didnt_go wasnt_sent wasnt_delivered delivered delivery bounce not_arrive didnt_send never_received never_arrived not_going arent_getting isnt_getting not_sending isnt_sending arent_sent stuck got_no',
    he: 'נכשל לא_קיבל לא_מקבל לא_נשלח לא_נמסר לא_יצא תקוע לא_עובר כשל כישלון שגיאה לא_יוצא',
  },
  mistake: {
    en: 'mistake wrong accident accidentally undo twice error incorrect typo misspelled overcharged mistakenly',
    he: 'טעות טעיתי שגוי לא_נכון פעמיים טועה התבלבלתי',
  },
  forget: {
    en: 'forgot forget lost reset recover remember cant_log cant_sign locked_out cant_login',
    he: 'שכח שכחתי אפס מאפס איפוס שחזר שחזור זוכר ננעלתי',
  },
  enable: { en: 'enable activate turn_on switch_on', he: 'הפעיל מפעיל הפעלה' },
  instead: { en: 'instead rather', he: 'במקום' },
  join: {
    en: 'join joined hired hire recruit recruited',
    he: 'הצטרף מצטרף הצטרפות גייס גייסתי גיוס העסקתי',
  },
  signIn: { en: 'login log_in sign_in signin logged', he: 'התחבר מתחבר התחברות מחובר' },
  copy: { en: 'copy clone', he: 'העתיק מעתיק העתק עותק שכפל משכפל' },
  compare: { en: 'compare comparison versus vs', he: 'השוות משווה השוואה לעומת מול' },
  filter: { en: 'filter layout', he: 'סנן מסנן סינון תצוגה' },
  start: { en: 'start begin', he: 'התחיל מתחיל התחלתי' },
  finish: { en: 'finish end done', he: 'סיים מסיים סוף סיום נגמר' },
} satisfies Synonyms;
