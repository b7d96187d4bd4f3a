import type { Article } from './article';

export const formArticles: Article[] = [
  {
    id: 'signForm',
    route: 'Clients',
    relatedIds: ['editFormQuestions', 'requireForm'],
    en: {
      title: 'Have a client sign the health declaration',
      steps: [
        "In the client's file, open [clients.tabs.forms].",
        'Tap [forms.sendLink], or [forms.signHere] and hand them this device.',
        'The signed PDF appears in the same tab.',
      ],
    },
    he: {
      title: 'החתמה על הצהרת בריאות',
      steps: [
        'בתיק הלקוח, פתחו את [clients.tabs.forms].',
        'לחצו על [forms.sendLink], או על [forms.signHere] ותנו ללקוח את המכשיר.',
        'הטופס החתום יופיע באותה לשונית.',
      ],
    },
  },
  {
    id: 'viewForm',
    route: 'Clients',
    relatedIds: ['signForm', 'editFormQuestions'],
    en: {
      title: "See a client's signed health declaration",
      steps: [
        "In the client's file, open [clients.tabs.forms].",
        'Tap the form to read or share it. Flagged answers also show on their appointments.',
      ],
    },
    he: {
      title: 'צפייה בהצהרת בריאות חתומה',
      steps: [
        'בתיק הלקוח, פתחו את [clients.tabs.forms].',
        'לחצו על הטופס כדי לקרוא או לשתף אותו. תשובות שסומנו להתראה מופיעות גם בתורים.',
      ],
    },
  },
  {
    id: 'editFormQuestions',
    route: 'FormQuestions',
    relatedIds: ['requireForm', 'signForm'],
    en: {
      title: 'Change the health questions',
      steps: [
        'In [common.tabs.More], open [more.items.Settings.title], then [more.items.FormQuestions.title].',
        'Add or edit a question. Turn on [forms.editor.flagged] to be warned about that answer.',
        'Save. Clients sign the new version before their next visit.',
      ],
    },
    he: {
      title: 'שינוי השאלות בהצהרת הבריאות',
      steps: [
        'בלשונית [common.tabs.More], פתחו את [more.items.Settings.title] ואז [more.items.FormQuestions.title].',
        'הוסיפו או ערכו שאלה. כדי לקבל התראה, הפעילו את [forms.editor.flagged].',
        'שמרו. הלקוחות יחתמו על הנוסח החדש לפני הביקור הבא.',
      ],
    },
  },
  {
    id: 'requireForm',
    route: 'Services',
    relatedIds: ['editFormQuestions', 'signForm'],
    en: {
      title: 'Require a health declaration for a service',
      steps: [
        'Open [more.items.Services.title] and tap the service.',
        'Turn on [services.form.healthForm] and save. Clients sign it as they book.',
      ],
    },
    he: {
      title: 'דרישת הצהרת בריאות לטיפול',
      steps: [
        'פתחו את [more.items.Services.title] ולחצו על הטיפול.',
        'הפעילו את [services.form.healthForm] ושמרו. הלקוחות יחתמו בזמן קביעת התור.',
      ],
    },
  },
];
