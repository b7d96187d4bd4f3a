import type { assistant as en } from '../en/assistant';
import type { Translation } from '../translation';

export const assistant: Translation<typeof en> = {
  title: 'עוזר',
  welcome: 'במה אפשר לעזור?',
  welcomeHint: 'שאלו על האפליקציה במילים שלכם.',
  suggestions: 'נושאים נפוצים',
  related: 'עוד בנושא',
  noMatch: 'אין לי תשובה לזה. נסו לנסח אחרת, או בחרו נושא.',
  noAccess: 'לתפקיד שלכם אין גישה לזה. אפשר לבקש מבעלי העסק.',
  open: 'מעבר אל {{screen}}',
  question: 'השאלה שלכם',
  placeholder: 'הקלידו, או החזיקו ודברו',
  listening: 'אפשר לדבר',
  send: 'שליחה',
  holdToTalk: 'החזיקו ודברו',
  voice: {
    unsupported: 'כדי לשאול בקול במכשיר הזה, לחצו על המיקרופון שבמקלדת.',
    denied: 'נדרשת גישה למיקרופון כדי לשמוע את השאלה. ההקלטה לא יוצאת מהמכשיר.',
    noSpeech: 'המשיכו להחזיק את המיקרופון בזמן הדיבור.',
  },
};
