import type { Article } from './article';

export const businessArticles: Article[] = [
  {
    id: 'addService',
    route: 'Services',
    relatedIds: ['editService', 'setStaffServices'],
    en: {
      title: 'Add a service',
      steps: [
        'Open [common.tabs.More], then [more.items.Services.title], and tap +.',
        'Enter its name, duration and price.',
        "Save. It's on your booking page at once.",
      ],
    },
    he: {
      title: 'הוספת טיפול',
      steps: [
        'פתחו את [common.tabs.More], אחר כך [more.items.Services.title], ולחצו על +.',
        'הזינו שם, משך ומחיר.',
        'שמרו. הטיפול יופיע מיד בדף קביעת התור.',
      ],
    },
  },
  {
    id: 'editService',
    route: 'Services',
    relatedIds: ['addService', 'setBuffer'],
    en: {
      title: 'Change or remove a service',
      steps: [
        'Open [more.items.Services.title] and tap the service.',
        'Change its [services.form.price] or [services.form.duration] and save, or tap [services.remove].',
        'Appointments already booked stay as they are.',
      ],
    },
    he: {
      title: 'שינוי או הסרה של טיפול',
      steps: [
        'פתחו את [more.items.Services.title] ולחצו על הטיפול.',
        'שנו [services.form.price] או [services.form.duration] ושמרו, או לחצו על [services.remove].',
        'תורים שכבר נקבעו לא ישתנו.',
      ],
    },
  },
  {
    id: 'setBuffer',
    route: 'Services',
    relatedIds: ['setProcessingTime', 'editService'],
    en: {
      title: 'Leave time between appointments',
      steps: [
        'Open [more.items.Services.title] and tap the service.',
        'Set [services.form.buffer] and save.',
      ],
    },
    he: {
      title: 'מרווח בין תורים',
      steps: [
        'פתחו את [more.items.Services.title] ולחצו על הטיפול.',
        'קבעו [services.form.buffer] ושמרו.',
      ],
    },
  },
  {
    id: 'setProcessingTime',
    route: 'Services',
    relatedIds: ['setBuffer', 'bookSeveralServices'],
    en: {
      title: 'Take another client while color develops',
      steps: [
        'Open [more.items.Services.title] and tap the service.',
        'Turn on [services.form.processing], and set when it starts and how long it lasts.',
        'Save. That gap can now be booked.',
      ],
    },
    he: {
      title: 'קבלת לקוח נוסף בזמן שהצבע נספג',
      steps: [
        'פתחו את [more.items.Services.title] ולחצו על הטיפול.',
        'הפעילו את [services.form.processing] וקבעו מתי הוא מתחיל וכמה הוא נמשך.',
        'שמרו. מעכשיו אפשר לקבוע תור בזמן הזה.',
      ],
    },
  },
  {
    id: 'setOpeningHours',
    route: 'BusinessHours',
    relatedIds: ['setStaffHours', 'setDateHours'],
    en: {
      title: 'Set opening hours and breaks',
      steps: [
        'In [common.tabs.More], open [more.items.Settings.title], then [more.items.BusinessHours.title].',
        'Tap a day to change its hours. For a break, tap [business.hours.addBreak] there.',
        'Tap [common.done], then [common.save].',
      ],
    },
    he: {
      title: 'שעות פעילות והפסקות',
      steps: [
        'בלשונית [common.tabs.More], פתחו את [more.items.Settings.title] ואז [more.items.BusinessHours.title].',
        'לחצו על יום כדי לשנות את השעות. להפסקה, לחצו שם על [business.hours.addBreak].',
        'לחצו על [common.done] ואז על [common.save].',
      ],
    },
  },
  {
    id: 'shareBookingLink',
    route: 'BookingLink',
    relatedIds: ['setBookingRules', 'requireDeposit'],
    en: {
      title: 'Let clients book online',
      steps: [
        'Open [common.tabs.More] and tap your business at the top.',
        'Tap [business.link.share], or copy it into your Instagram bio.',
        'Put the QR code at the front desk.',
      ],
    },
    he: {
      title: 'קביעת תורים אונליין',
      steps: [
        'פתחו את [common.tabs.More] ולחצו על העסק שלכם למעלה.',
        'לחצו על [business.link.share], או העתיקו אותו לביו באינסטגרם.',
        'הציבו את קוד ה־QR בדלפק.',
      ],
    },
  },
  {
    id: 'explainSelfService',
    route: 'BookingRules',
    relatedIds: ['setBookingRules', 'shareBookingLink'],
    en: {
      title: 'How clients reschedule or cancel by themselves',
      steps: [
        'Every confirmation and reminder has a link to the appointment.',
        'There the client picks a new time or cancels, and your calendar updates at once.',
        "Close to the appointment they're asked to call. Set how close in [more.items.BookingRules.title].",
      ],
    },
    he: {
      title: 'איך לקוחות מזיזים או מבטלים תור לבד',
      steps: [
        'בכל אישור ותזכורת יש קישור לתור.',
        'בקישור בוחרים מועד חדש או מבטלים, והיומן שלכם מתעדכן מיד.',
        'סמוך לתור הם יתבקשו להתקשר. את הטווח קובעים במסך [more.items.BookingRules.title].',
      ],
    },
  },
  {
    id: 'setBookingRules',
    route: 'BookingRules',
    relatedIds: ['shareBookingLink', 'requireDeposit'],
    en: {
      title: 'Set booking and cancellation rules',
      steps: [
        'In [common.tabs.More], open [more.items.Settings.title], then [more.items.BookingRules.title].',
        'Set [business.rules.minLeadMinutes.title] and [business.rules.maxAdvanceDays.title].',
        'Under [business.rules.cancelWindowHours.title], choose until when clients can change it themselves, and save.',
      ],
    },
    he: {
      title: 'כללי קביעה וביטול',
      steps: [
        'בלשונית [common.tabs.More], פתחו את [more.items.Settings.title] ואז [more.items.BookingRules.title].',
        'קבעו [business.rules.minLeadMinutes.title] ו[business.rules.maxAdvanceDays.title].',
        'תחת [business.rules.cancelWindowHours.title], בחרו עד מתי לקוחות יכולים לשנות בעצמם, ושמרו.',
      ],
    },
  },
  {
    id: 'editBusinessProfile',
    route: 'BusinessProfile',
    relatedIds: ['shareBookingLink', 'setOpeningHours'],
    en: {
      title: 'Change your business name, logo or address',
      steps: [
        'In [common.tabs.More], open [more.items.Settings.title], then [more.items.BusinessProfile.title].',
        'Edit the details or the [business.logo.title], and save.',
      ],
    },
    he: {
      title: 'שם העסק, הלוגו והכתובת',
      steps: [
        'בלשונית [common.tabs.More], פתחו את [more.items.Settings.title] ואז [more.items.BusinessProfile.title].',
        'עדכנו את הפרטים או את ה[business.logo.title] ושמרו.',
      ],
    },
  },
];
