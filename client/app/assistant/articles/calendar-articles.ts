import type { Article } from './article';

export const calendarArticles: Article[] = [
  {
    id: 'changeCalendarView',
    route: 'Calendar',
    relatedIds: ['bookAppointment', 'viewToday'],
    en: {
      title: "See the day, the week or one person's calendar",
      steps: [
        'At the top of [common.tabs.Calendar], choose [calendar.views.day], [calendar.views.week] or [calendar.views.list].',
        'Use the filter button to choose whose calendars show.',
        'Swipe sideways, or tap the month, to change the date.',
      ],
    },
    he: {
      title: 'תצוגת יום, שבוע או יומן של איש צוות',
      steps: [
        'בראש ה[common.tabs.Calendar], בחרו [calendar.views.day], [calendar.views.week] או [calendar.views.list].',
        'בכפתור הסינון בוחרים אילו יומנים להציג.',
        'החליקו הצידה או לחצו על החודש כדי לעבור לתאריך אחר.',
      ],
    },
  },
  {
    id: 'viewToday',
    route: 'Today',
    relatedIds: ['changeCalendarView', 'viewReports'],
    en: {
      title: "See what's on today",
      steps: [
        "Open [common.tabs.Today] for the day's figures and who is next.",
        'Deal with the rows under [today.tasks.title].',
      ],
    },
    he: {
      title: 'מה יש היום',
      steps: [
        'פתחו את [common.tabs.Today] כדי לראות את נתוני היום ומי הבא בתור.',
        'טפלו בשורות שתחת [today.tasks.title].',
      ],
    },
  },
  {
    id: 'addTimeOff',
    route: 'TimeOff',
    relatedIds: ['setDateHours', 'setOpeningHours'],
    en: {
      title: 'Block time or take a vacation',
      steps: [
        'Open [common.tabs.More], then [more.items.TimeOff.title].',
        'Tap [timeOff.add], and choose who and when.',
        'Save. Appointments already in that time are listed for you to move.',
      ],
    },
    he: {
      title: 'חופשה או חסימת זמן ביומן',
      steps: [
        'פתחו את [common.tabs.More] ואז [more.items.TimeOff.title].',
        'לחצו על [timeOff.add] ובחרו מי ומתי.',
        'שמרו. תורים שכבר נקבעו לזמן הזה יוצגו כדי שתוכלו להזיז אותם.',
      ],
    },
  },
  {
    id: 'setDateHours',
    route: 'TimeOff',
    permission: 'settings',
    relatedIds: ['addTimeOff', 'setOpeningHours'],
    en: {
      title: 'Set special hours for one date',
      steps: [
        'Open [common.tabs.More], then [more.items.TimeOff.title].',
        'Tap [timeOff.dateHours.add].',
        'Choose the date and its hours, and save.',
      ],
    },
    he: {
      title: 'שעות מיוחדות לתאריך מסוים',
      steps: [
        'פתחו את [common.tabs.More] ואז [more.items.TimeOff.title].',
        'לחצו על [timeOff.dateHours.add].',
        'בחרו תאריך ושעות ושמרו.',
      ],
    },
  },
  {
    id: 'addToWaitlist',
    route: 'Waitlist',
    relatedIds: ['cancelAppointment', 'shareBookingLink'],
    en: {
      title: 'Use the waitlist',
      steps: [
        'Open [common.tabs.More], then [more.items.Waitlist.title], and tap +.',
        'Choose the client, the service and the dates.',
        "When a matching time frees up, it's offered to one client at a time, for an hour each.",
      ],
    },
    he: {
      title: 'רשימת המתנה',
      steps: [
        'פתחו את [common.tabs.More], אחר כך [more.items.Waitlist.title], ולחצו על +.',
        'בחרו לקוח, טיפול ותאריכים.',
        'כשמתפנה תור מתאים, הוא מוצע לממתינים לפי הסדר, שעה לכל אחד.',
      ],
    },
  },
  {
    id: 'workOffline',
    route: 'Calendar',
    relatedIds: ['addPhotos', 'changeCalendarView'],
    en: {
      title: 'Work without a connection',
      steps: [
        'Your clients and the calendar, from last week to four weeks ahead, stay readable.',
        "Photos wait and upload when you're back online.",
        'Booking, moving and charging need a connection.',
      ],
    },
    he: {
      title: 'עבודה בלי אינטרנט',
      steps: [
        'הלקוחות והיומן, משבוע שעבר ועד ארבעה שבועות קדימה, זמינים לצפייה.',
        'תמונות ימתינו ויעלו כשהחיבור יחזור.',
        'לקביעה, להזזה ולחיוב צריך חיבור.',
      ],
    },
  },
];
