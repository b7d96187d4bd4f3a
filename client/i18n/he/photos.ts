import type { photos as en } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof en> = {
  kinds: {
    before: 'לפני',
    after: 'אחרי',
  },
  photoOf: {
    before: 'תמונת ״לפני״',
    after: 'תמונת ״אחרי״',
  },
  addKind: {
    before: 'הוספת ״לפני״',
    after: 'הוספת ״אחרי״',
  },
  add: 'הוספת תמונה',
  camera: 'צילום תמונה',
  gallery: 'בחירה מהגלריה',
  empty: 'עוד אין תמונות',
  emptyHint: 'צלמו לפני ואחרי כדי להשוות את התוצאה.',
  denied: {
    title: 'אין גישה למצלמה',
    message: 'כדי לצלם לפני ואחרי צריך לאפשר גישה למצלמה בהגדרות.',
  },
  states: {
    waiting: 'ממתינה',
    uploading: 'בהעלאה',
    retrying: 'ננסה שוב',
    rejected: 'לא הועלתה',
  },
  pending: {
    message: 'התמונה שמורה במכשיר ותעלה אוטומטית.',
    retry: 'לנסות שוב עכשיו',
    move: 'העברה ללקוח אחר',
    rejected_one: 'תמונה אחת לא הועלתה.',
    rejected_two: 'שתי תמונות לא הועלו.',
    rejected_other: '{{count}} תמונות לא הועלו.',
    review: 'לבדיקה',
  },
  compare: {
    title: 'לפני ואחרי',
    slider: 'סליידר',
    both: 'שתי התמונות',
    divider: 'קו ההשוואה',
  },
  delete: {
    action: 'מחיקת התמונה',
    before: 'מחיקת תמונת ה״לפני״',
    after: 'מחיקת תמונת ה״אחרי״',
    title: 'למחוק את התמונה?',
    message: 'אי אפשר יהיה לשחזר אותה.',
    done: 'התמונה נמחקה',
  },
};
