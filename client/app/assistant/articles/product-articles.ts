import type { Article } from './article';

export const productArticles: Article[] = [
  {
    id: 'createPunchCard',
    route: 'Products',
    relatedIds: ['sellPunchCard', 'usePunchCard'],
    en: {
      title: 'Create a punch card to sell',
      steps: [
        'Open [more.items.Products.title], then [products.package.tab], and tap +.',
        "Choose the service, the visits, the price and how long it's valid.",
        'Save it.',
      ],
    },
    he: {
      title: 'יצירת כרטיסייה למכירה',
      steps: [
        'פתחו את [more.items.Products.title], אחר כך [products.package.tab], ולחצו על +.',
        'בחרו טיפול, מספר ביקורים, מחיר ותוקף.',
        'שמרו.',
      ],
    },
  },
  {
    id: 'sellPunchCard',
    route: 'Register',
    relatedIds: ['createPunchCard', 'usePunchCard'],
    en: {
      title: 'Sell a punch card',
      steps: [
        "In the client's file, tap [clients.file.sellCard].",
        'Choose the card and how they paid.',
        'Record the payment.',
      ],
    },
    he: {
      title: 'מכירת כרטיסייה',
      steps: [
        'בתיק הלקוח, לחצו על [clients.file.sellCard].',
        'בחרו כרטיסייה ואמצעי תשלום.',
        'רשמו את התשלום.',
      ],
    },
  },
  {
    id: 'usePunchCard',
    route: 'Register',
    relatedIds: ['sellPunchCard', 'chargeClient'],
    en: {
      title: "Use a punch card and see what's left",
      steps: [
        'Charge the appointment as usual. A matching card is used by itself.',
        "The visits left are in the client's file, under [clients.tabs.punchCards].",
      ],
    },
    he: {
      title: 'ניקוב כרטיסייה ובדיקת יתרה',
      steps: [
        'חייבו את התור כרגיל. כרטיסייה מתאימה מנוקבת אוטומטית.',
        'היתרה מופיעה בתיק הלקוח, תחת [clients.tabs.punchCards].',
      ],
    },
  },
  {
    id: 'addProduct',
    route: 'Products',
    relatedIds: ['sellProduct', 'createPunchCard'],
    en: {
      title: 'Add a product',
      steps: [
        'Open [common.tabs.More], then [more.items.Products.title], and tap +.',
        'Enter its name and price, and save.',
      ],
    },
    he: {
      title: 'הוספת מוצר',
      steps: [
        'פתחו את [common.tabs.More], אחר כך [more.items.Products.title], ולחצו על +.',
        'הזינו שם ומחיר ושמרו.',
      ],
    },
  },
  {
    id: 'sellProduct',
    route: 'Register',
    relatedIds: ['addProduct', 'chargeClient'],
    en: {
      title: 'Sell a product',
      steps: [
        'Tap + in [common.tabs.Register], or charge an appointment.',
        'Tap [register.charge.addItem] and choose from [register.picker.kinds.product].',
        'Choose how they paid and record it.',
      ],
    },
    he: {
      title: 'מכירת מוצר',
      steps: [
        'לחצו על + ב[common.tabs.Register], או חייבו תור.',
        'לחצו על [register.charge.addItem] ובחרו מתוך [register.picker.kinds.product].',
        'בחרו אמצעי תשלום ורשמו.',
      ],
    },
  },
];
