import type { Article } from './article';

export const clientArticles: Article[] = [
  {
    id: 'addClient',
    route: 'Clients',
    relatedIds: ['importClients', 'editClient'],
    en: {
      title: 'Add a client',
      steps: [
        'Open [common.tabs.Clients] and tap +.',
        'Enter a name and, for reminders, a phone.',
        'Tap [clients.addClient].',
      ],
    },
    he: {
      title: 'הוספת לקוח',
      steps: [
        'פתחו את [common.tabs.Clients] ולחצו על +.',
        'הזינו שם, ולתזכורות גם טלפון.',
        'לחצו על [clients.addClient].',
      ],
    },
  },
  {
    id: 'findClient',
    route: 'Clients',
    relatedIds: ['editClient', 'addNote'],
    en: {
      title: 'Find a client and their history',
      steps: [
        'Open [common.tabs.Clients] and type any part of a name or phone.',
        'Tap the client. Their visits are under [clients.tabs.history].',
      ],
    },
    he: {
      title: 'חיפוש לקוח והיסטוריית ביקורים',
      steps: [
        'פתחו את [common.tabs.Clients] והקלידו חלק מהשם או מהטלפון.',
        'לחצו על הלקוח. הביקורים מופיעים תחת [clients.tabs.history].',
      ],
    },
  },
  {
    id: 'editClient',
    route: 'Clients',
    relatedIds: ['mergeClients', 'stopMarketing'],
    en: {
      title: "Edit a client's details",
      steps: [
        "Open the client's file and tap the pencil at the top.",
        'Change the name, phone, birthday or language, and save.',
      ],
    },
    he: {
      title: 'עריכת פרטי לקוח',
      steps: [
        'פתחו את תיק הלקוח ולחצו על העיפרון שלמעלה.',
        'עדכנו שם, טלפון, תאריך לידה או שפה ושמרו.',
      ],
    },
  },
  {
    id: 'addNote',
    route: 'Clients',
    relatedIds: ['addPhotos', 'findClient'],
    en: {
      title: 'Write a treatment note',
      steps: [
        "In the client's file, open [clients.tabs.notes].",
        'Tap [clients.notes.add], write it and save.',
        'The latest note also shows on their appointments.',
      ],
    },
    he: {
      title: 'כתיבת הערת טיפול',
      steps: [
        'בתיק הלקוח, פתחו את [clients.tabs.notes].',
        'לחצו על [clients.notes.add], כתבו ושמרו.',
        'ההערה האחרונה מופיעה גם בתורים של הלקוח.',
      ],
    },
  },
  {
    id: 'addPhotos',
    route: 'Clients',
    relatedIds: ['addNote', 'workOffline'],
    en: {
      title: 'Add before and after photos',
      steps: [
        "In the client's file, tap [clients.file.photo].",
        'Take a photo, or choose one from the gallery.',
        'Under [clients.tabs.photos], tap [photos.addKind.after] for the second one. Tap either photo to compare.',
      ],
    },
    he: {
      title: 'תמונות לפני ואחרי',
      steps: [
        'בתיק הלקוח, לחצו על [clients.file.photo].',
        'צלמו, או בחרו תמונה מהגלריה.',
        'תחת [clients.tabs.photos], לחצו על [photos.addKind.after] לתמונה השנייה. להשוואה, לחצו על אחת התמונות.',
      ],
    },
  },
];
