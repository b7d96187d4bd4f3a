export const statements = {
  unknownBusiness: 'the business',
  businessPhone: '{{business}} on {{phone}}',
  privacy: 'Privacy statement',
  controller: {
    title: 'Who keeps your details',
    body: 'They are kept by {{business}} in Kavua, its booking system. Its staff see them as their roles allow; other businesses do not.',
  },
  data: {
    title: 'What is kept, and why',
    body: 'Your name, phone number, appointments and payments, and any notes or photos of your treatments, in order to book and serve you. You don’t have to give your details, but we can’t book online without them.',
  },
  health: {
    title: 'Health declarations',
    body: 'If a treatment needs one, your answers and signature are saved in your client file, so that the staff can check that the treatment is safe for you.',
  },
  messages: {
    title: 'Messages',
    body: 'Codes, confirmations and reminders reach you through a WhatsApp and SMS provider. Offers and greetings are sent only if you agree, and each has a link to stop them.',
  },
  device: {
    title: 'On your device',
    body: 'This page has no trackers or ads. An unfinished booking stays in this browser tab until you close it, and one cookie remembers your language if you change it.',
  },
  rights: {
    title: 'Seeing, correcting or deleting your details',
    body: 'Call {{contact}}. Receipts and payment records are kept for accounting.',
  },
  accessibility: 'Accessibility statement',
  standard: {
    title: 'Our aim',
    body: 'This page is built to meet WCAG 2.1 level AA, and is checked with automated tools.',
  },
  features: {
    title: 'Using the page',
    body: 'Every step works with a keyboard and is labelled for screen readers. You can enlarge the text, and the page follows your device’s dark mode and reduced-motion settings. You can type your name instead of drawing a signature.',
  },
  limits: {
    title: 'Known limits',
    body: 'PDF receipts aren’t tagged for screen readers; the receipt’s page shows the same amounts. Deposits and waitlist offers have a time limit. If you need longer, please call.',
  },
  contact: {
    title: 'Help and feedback',
    body: 'To book by phone, report a difficulty or ask about access to the premises, call {{contact}}.',
  },
};
