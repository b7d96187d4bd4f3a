import type { setup as en } from '../en/setup';
import type { Translation } from '../translation';

export const setup: Translation<typeof en> = {
  progress: 'שלב {{number}} מתוך {{total}}',
  invited: 'הוזמנתם לצוות?',
  join: 'הצטרפות',
  ownerName: 'השם שלכם',
  noServices: 'בחרו לפחות טיפול אחד',
  openCalendar: 'ליומן שלי',
  teamHint:
    'יש לכם צוות? הוסיפו אותו בלשונית ״עוד״, תחת ״צוות והרשאות״, ויהיה אפשר לקבוע אצל כולם.',
  steps: {
    business: {
      title: 'ספרו לנו על העסק',
      message: 'זה מה שהלקוחות יראו בדף קביעת התור.',
    },
    services: {
      title: 'אילו טיפולים יש אצלכם?',
      message: 'מילאנו את הנפוצים. לחצו על טיפול כדי לשנות מחיר, משך או מקדמה.',
    },
    hours: {
      title: 'מתי פתוח אצלכם?',
      message: 'לחצו על יום כדי לשנות שעות או להוסיף הפסקה.',
    },
    rules: {
      title: 'איך קובעים אצלכם תור?',
      message: 'ככה זה עובד ברוב העסקים. תמיד אפשר לשנות בהגדרות.',
    },
    link: {
      title: 'דף קביעת התור באוויר',
      message: 'שתפו את הקישור, והתורים ייכנסו ליומן מסביב לשעון.',
    },
  },
  kinds: {
    hair: 'מספרה',
    barber: 'ברברשופ',
    nails: 'ציפורניים',
    brows: 'גבות וריסים',
    beauty: 'קוסמטיקה',
  },
  categories: {
    cuts: 'תספורות',
    color: 'צבע',
    beard: 'זקן',
    hands: 'ידיים',
    feet: 'רגליים',
    brows: 'גבות',
    lashes: 'ריסים',
    face: 'פנים',
    waxing: 'שעווה',
  },
  serviceNames: {
    womensCut: 'תספורת אישה',
    mensCut: 'תספורת גבר',
    blowDry: 'פן',
    rootColor: 'צבע שורשים',
    highlights: 'גוונים',
    cutAndBeard: 'תספורת וזקן',
    skinFade: 'תספורת דירוג',
    kidsCut: 'תספורת ילד',
    beardTrim: 'סידור זקן',
    gelManicure: 'לק ג׳ל',
    extensions: 'בניית ציפורניים',
    refill: 'מילוי',
    gelRemoval: 'הסרת ג׳ל',
    gelPedicure: 'פדיקור ג׳ל',
    browShape: 'עיצוב גבות',
    browTint: 'צביעת גבות',
    browLamination: 'הרמת גבות',
    lashLift: 'הרמת ריסים',
    lashExtensions: 'הדבקת ריסים',
    classicFacial: 'טיפול פנים קלאסי',
    deepCleansing: 'ניקוי עמוק',
    peel: 'פילינג',
    legWax: 'שעווה ברגליים',
    browsAndLip: 'גבות ושפם',
  },
};
