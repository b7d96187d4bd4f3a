import type { Article } from './article';

export const appointmentArticles: Article[] = [
  {
    id: 'bookAppointment',
    route: 'NewAppointment',
    relatedIds: ['repeatAppointment', 'moveAppointment'],
    en: {
      title: 'Book an appointment',
      steps: [
        'In [common.tabs.Calendar], tap a free time.',
        'Choose the client and the service.',
        'Check the time and tap [appointment.form.book].',
      ],
    },
    he: {
      title: 'קביעת תור',
      steps: [
        'ב[common.tabs.Calendar], לחצו על שעה פנויה.',
        'בחרו לקוח וטיפול.',
        'בדקו את השעה ולחצו על [appointment.form.book].',
      ],
    },
  },
  {
    id: 'moveAppointment',
    route: 'Calendar',
    relatedIds: ['cancelAppointment', 'repeatAppointment'],
    en: {
      title: 'Move or edit an appointment',
      steps: [
        'In [common.tabs.Calendar], hold the appointment and drag it to another time or staff member.',
        'Tap [calendar.move.confirm]. The client gets a message.',
        'For another date, service or length, tap the appointment, then [common.edit].',
      ],
    },
    he: {
      title: 'הזזה או עריכה של תור',
      steps: [
        'ב[common.tabs.Calendar], לחצו לחיצה ארוכה על התור וגררו אותו לשעה אחרת או לאיש צוות אחר.',
        'לחצו על [calendar.move.confirm]. הלקוח יקבל הודעה.',
        'לשינוי התאריך, הטיפול או אורך התור, לחצו על התור ואז על [common.edit].',
      ],
    },
  },
  {
    id: 'cancelAppointment',
    route: 'Calendar',
    relatedIds: ['markNoShow', 'addToWaitlist'],
    en: {
      title: 'Cancel an appointment',
      steps: [
        'Tap the appointment, then [appointment.cancel.action].',
        'Choose who asked for it and, in a series, which dates.',
        'Confirm. The client gets a message, and the waitlist is offered the time.',
      ],
    },
    he: {
      title: 'ביטול תור',
      steps: [
        'לחצו על התור ואז על [appointment.cancel.action].',
        'בחרו מי ביקש לבטל, ובתור קבוע גם אילו תאריכים.',
        'אשרו. הלקוח יקבל הודעה, והשעה תוצע לרשימת ההמתנה.',
      ],
    },
  },
  {
    id: 'repeatAppointment',
    route: 'NewAppointment',
    relatedIds: ['bookAppointment', 'rebookClient'],
    en: {
      title: 'Book a recurring appointment',
      steps: [
        'Start a new appointment and tap [appointment.recurrence.title].',
        'Choose the weeks between visits and when to end.',
        'Check any skipped dates, then tap [common.done] and [appointment.form.book].',
      ],
    },
    he: {
      title: 'קביעת תור קבוע',
      steps: [
        'פתחו תור חדש ולחצו על [appointment.recurrence.title].',
        'בחרו כל כמה שבועות ומתי לסיים.',
        'בדקו אם יש תאריכים תפוסים, לחצו על [common.done] ואז על [appointment.form.book].',
      ],
    },
  },
  {
    id: 'bookSeveralServices',
    route: 'NewAppointment',
    relatedIds: ['setProcessingTime', 'bookAppointment'],
    en: {
      title: 'Book several services in one visit',
      steps: [
        'Start a new appointment and choose the first service.',
        'Tap [appointment.form.addService]. Each service can have its own staff member.',
        'Choose a time and tap [appointment.form.book].',
      ],
    },
    he: {
      title: 'כמה טיפולים בתור אחד',
      steps: [
        'פתחו תור חדש ובחרו את הטיפול הראשון.',
        'לחצו על [appointment.form.addService]. לכל טיפול אפשר לבחור איש צוות אחר.',
        'בחרו שעה ולחצו על [appointment.form.book].',
      ],
    },
  },
  {
    id: 'rebookClient',
    route: 'Calendar',
    relatedIds: ['repeatAppointment', 'inviteDueClients'],
    en: {
      title: "Book the client's next visit",
      steps: [
        'Tap their appointment, then [appointment.sheet.rebook].',
        'Choose a time and tap [appointment.form.book].',
      ],
    },
    he: {
      title: 'קביעת התור הבא',
      steps: [
        'לחצו על התור ואז על [appointment.sheet.rebook].',
        'בחרו שעה ולחצו על [appointment.form.book].',
      ],
    },
  },
  {
    id: 'markArrival',
    route: 'Calendar',
    relatedIds: ['markNoShow', 'chargeClient'],
    en: {
      title: 'Mark a client as confirmed or arrived',
      steps: [
        'Tap the appointment.',
        'Choose [appointment.statuses.confirmed] or [appointment.statuses.arrived].',
        'Clients can also confirm by the link in their reminder, or by replying 1.',
      ],
    },
    he: {
      title: 'סימון אישור או הגעה',
      steps: [
        'לחצו על התור.',
        'בחרו [appointment.statuses.confirmed] או [appointment.statuses.arrived].',
        'לקוחות יכולים לאשר גם בקישור שבתזכורת, או להשיב 1.',
      ],
    },
  },
  {
    id: 'markNoShow',
    route: 'Calendar',
    relatedIds: ['requireDeposit', 'blockClient'],
    en: {
      title: 'Mark a no-show',
      steps: [
        'Tap the appointment, then [appointment.statuses.no_show]. A paid deposit stays with you.',
        'To fit in a walk-in, turn on [appointment.noShow.release].',
        'Tap [appointment.noShow.confirm].',
      ],
    },
    he: {
      title: 'לקוח שלא הגיע',
      steps: [
        'לחצו על התור ואז על [appointment.statuses.no_show]. מקדמה ששולמה נשארת אצלכם.',
        'כדי לקבל לקוח אחר, הפעילו את [appointment.noShow.release].',
        'לחצו על [appointment.noShow.confirm].',
      ],
    },
  },
];
