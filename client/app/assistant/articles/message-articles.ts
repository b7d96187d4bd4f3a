import type { Article } from './article';

export const messageArticles: Article[] = [
  {
    id: 'setReminder',
    route: 'MessageSettings',
    relatedIds: ['editTemplate', 'retryMessage'],
    en: {
      title: 'Set when reminders go out',
      steps: [
        'In [common.tabs.More], open [more.items.Settings.title], then [more.items.MessageSettings.title].',
        'Under [messages.settings.reminder], choose how long before, and save.',
        'Reminders go out by themselves, on WhatsApp or else by SMS.',
      ],
    },
    he: {
      title: 'מתי נשלחות תזכורות',
      steps: [
        'בלשונית [common.tabs.More], פתחו את [more.items.Settings.title] ואז [more.items.MessageSettings.title].',
        'תחת [messages.settings.reminder], בחרו כמה זמן לפני התור ושמרו.',
        'התזכורות נשלחות אוטומטית בוואטסאפ, ואם לא הצליח אז ב־SMS.',
      ],
    },
  },
  {
    id: 'editTemplate',
    route: 'MessageSettings',
    relatedIds: ['setReminder', 'setBirthdayGreeting'],
    en: {
      title: 'Change the wording of a message',
      steps: [
        'In [common.tabs.More], open [more.items.Settings.title], then [more.items.MessageSettings.title].',
        'Tap [messages.templates.title], then the message.',
        'Edit the text, check the preview and save.',
      ],
    },
    he: {
      title: 'שינוי נוסח של הודעה',
      steps: [
        'בלשונית [common.tabs.More], פתחו את [more.items.Settings.title] ואז [more.items.MessageSettings.title].',
        'לחצו על [messages.templates.title] ואז על ההודעה.',
        'ערכו את הנוסח, בדקו את התצוגה המקדימה ושמרו.',
      ],
    },
  },
  {
    id: 'setBirthdayGreeting',
    route: 'MessageSettings',
    relatedIds: ['editTemplate', 'stopMarketing'],
    en: {
      title: 'Send birthday greetings',
      steps: [
        'In [more.items.MessageSettings.title], turn [messages.types.birthday] on or off and save.',
        'It goes out at 09:00 to clients who have a birthday saved and agreed to marketing.',
      ],
    },
    he: {
      title: 'ברכות ליום הולדת',
      steps: [
        'במסך [more.items.MessageSettings.title], הפעילו או כבו את [messages.types.birthday] ושמרו.',
        'הברכה נשלחת ב־09:00 ללקוחות עם תאריך לידה שהסכימו לדיוור.',
      ],
    },
  },
  {
    id: 'setQuietHours',
    route: 'MessageSettings',
    relatedIds: ['setReminder', 'editTemplate'],
    en: {
      title: 'Keep messages from going out at night',
      steps: [
        'In [more.items.MessageSettings.title], turn on [messages.settings.quietHours].',
        'Choose the hours and save. Reminders and waitlist offers wait until they end.',
      ],
    },
    he: {
      title: 'בלי הודעות בלילה',
      steps: [
        'במסך [more.items.MessageSettings.title], הפעילו את [messages.settings.quietHours].',
        'בחרו שעות ושמרו. תזכורות והצעות מרשימת ההמתנה יחכו עד שיסתיימו.',
      ],
    },
  },
  {
    id: 'retryMessage',
    route: 'Messages',
    relatedIds: ['setReminder', 'editClient'],
    en: {
      title: 'Check or resend a message',
      steps: [
        "Open [common.tabs.More], then [more.items.Messages.title], to see each message's status.",
        'Tap a failed one.',
        'Tap [common.retry] or [messages.sendFromWhatsApp].',
      ],
    },
    he: {
      title: 'בדיקה ושליחה חוזרת של הודעה',
      steps: [
        'פתחו את [common.tabs.More] ואז [more.items.Messages.title] כדי לראות מה נמסר.',
        'לחצו על הודעה שנכשלה.',
        'לחצו על [common.retry] או על [messages.sendFromWhatsApp].',
      ],
    },
  },
  {
    id: 'stopMarketing',
    route: 'Clients',
    relatedIds: ['setBirthdayGreeting', 'editClient'],
    en: {
      title: 'Turn marketing on or off for a client',
      steps: [
        "In the client's file, tap the pencil at the top.",
        'Turn [clients.fields.marketing] on or off and save.',
        'Clients can also opt out by the link in a message, or by replying "stop".',
      ],
    },
    he: {
      title: 'הסרה או צירוף של לקוח לדיוור',
      steps: [
        'בתיק הלקוח, לחצו על העיפרון שלמעלה.',
        'הפעילו או כבו את [clients.fields.marketing] ושמרו.',
        'לקוחות יכולים להסיר את עצמם בקישור שבהודעה, או להשיב ״הסר״.',
      ],
    },
  },
];
