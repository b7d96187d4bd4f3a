import type { products as en } from '../en/products';
import type { Translation } from '../translation';

export const products: Translation<typeof en> = {
  title: 'מוצרים וכרטיסיות',
  name: 'שם',
  price: 'מחיר',
  deleteTitle: 'למחוק את ״{{name}}״?',
  deleteMessage: 'הפריט לא יופיע יותר בקופה. מכירות קודמות וכרטיסיות של לקוחות נשארות.',
  deleted: 'נמחק',
  product: {
    tab: 'מוצרים',
    add: 'הוספת מוצר',
    new: 'מוצר חדש',
    delete: 'מחיקת המוצר',
    noSelection: 'פרטי המוצר יופיעו כאן',
    empty: 'עוד אין מוצרים',
    emptyHint: 'שמפו, שמן וכל מה שאתם מוכרים מהמדף.',
  },
  package: {
    tab: 'כרטיסיות',
    add: 'הוספת כרטיסייה',
    new: 'כרטיסייה חדשה',
    delete: 'מחיקת הכרטיסייה',
    noSelection: 'פרטי הכרטיסייה יופיעו כאן',
    empty: 'עוד אין כרטיסיות',
    emptyHint: 'הלקוחות משלמים מראש על כמה ביקורים, והניקוב אוטומטי.',
    service: 'טיפול',
    visitCount: 'ביקורים',
    validity: 'תוקף',
    noExpiry: 'ללא\u00A0הגבלה',
    months_one: 'חודש',
    months_two: 'חודשיים',
    months_other: '{{count}}\u00A0חודשים',
    visits: '{{visitCount}}\u00A0ביקורים',
    perVisit: '{{amount}} לביקור, במקום {{regularAmount}}',
  },
};
