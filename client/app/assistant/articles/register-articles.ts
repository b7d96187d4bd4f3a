import type { Article } from './article';

export const registerArticles: Article[] = [
  {
    id: 'chargeClient',
    route: 'Register',
    relatedIds: ['giveDiscount', 'sendReceipt'],
    en: {
      title: 'Charge a client',
      steps: [
        'Tap the appointment, then [register.charge.button]. For a walk-in, tap + in [common.tabs.Register].',
        'Choose how they paid.',
        'Record the payment. The receipt is issued at once.',
      ],
    },
    he: {
      title: 'גביית תשלום',
      steps: [
        'לחצו על התור ואז על [register.charge.button]. ללקוח מזדמן, לחצו על + ב[common.tabs.Register].',
        'בחרו אמצעי תשלום.',
        'רשמו את התשלום. הקבלה מופקת מיד.',
      ],
    },
  },
  {
    id: 'giveDiscount',
    route: 'Register',
    relatedIds: ['chargeClient', 'splitPayment'],
    en: {
      title: 'Give a discount',
      steps: [
        'Start the charge as usual.',
        'Under [register.totals.discount], choose a percent, or [register.charge.otherDiscount] for any percent or amount.',
        'Record the payment.',
      ],
    },
    he: {
      title: 'מתן הנחה',
      steps: [
        'התחילו חיוב כרגיל.',
        'תחת [register.totals.discount], בחרו אחוז, או [register.charge.otherDiscount] לכל אחוז או סכום.',
        'רשמו את התשלום.',
      ],
    },
  },
  {
    id: 'splitPayment',
    route: 'Register',
    relatedIds: ['chargeClient', 'giveDiscount'],
    en: {
      title: 'Split a payment',
      steps: [
        'Start the charge and tap [register.charge.split].',
        'Enter the method and amount of each part.',
        'Record the payment.',
      ],
    },
    he: {
      title: 'פיצול תשלום',
      steps: [
        'התחילו חיוב ולחצו על [register.charge.split].',
        'הזינו אמצעי תשלום וסכום לכל חלק.',
        'רשמו את התשלום.',
      ],
    },
  },
  {
    id: 'sendReceipt',
    route: 'Register',
    relatedIds: ['voidPayment', 'setTaxDetails'],
    en: {
      title: 'Send a receipt',
      steps: [
        'Every payment gets a receipt. Find the payment in [common.tabs.Register], or tap [register.receipt.title] on the appointment.',
        'Tap [register.receipt.send] to message it, or share the PDF.',
      ],
    },
    he: {
      title: 'שליחת קבלה',
      steps: [
        'לכל תשלום מופקת קבלה. מצאו את התשלום ב[common.tabs.Register], או לחצו על [register.receipt.title] בתור.',
        'לחצו על [register.receipt.send] כדי לשלוח בהודעה, או שתפו את הקובץ.',
      ],
    },
  },
  {
    id: 'voidPayment',
    route: 'Register',
    relatedIds: ['refundDeposit', 'sendReceipt'],
    en: {
      title: 'Void a payment or refund it',
      steps: [
        'In [common.tabs.Register], tap the payment.',
        'Tap [register.payment.void] and confirm. A refund is recorded and the appointment reopens.',
        'Give the money back, or charge the right amount.',
      ],
    },
    he: {
      title: 'ביטול תשלום והחזר כספי',
      steps: [
        'ב[common.tabs.Register], לחצו על התשלום.',
        'לחצו על [register.payment.void] ואשרו. נרשם החזר והתור נפתח מחדש.',
        'החזירו את הכסף, או חייבו שוב בסכום הנכון.',
      ],
    },
  },
  {
    id: 'viewPayments',
    route: 'Register',
    relatedIds: ['viewReports', 'sendReceipt'],
    en: {
      title: "See the day's payments",
      steps: [
        "Open [common.tabs.Register] for today's totals by method.",
        'Use the arrows for another day, or search for a payment.',
      ],
    },
    he: {
      title: 'תשלומי היום',
      steps: [
        'פתחו את ה[common.tabs.Register] כדי לראות את סיכום היום לפי אמצעי תשלום.',
        'עברו ליום אחר בעזרת החצים, או חפשו תשלום.',
      ],
    },
  },
  {
    id: 'setTaxDetails',
    route: 'PaymentSettings',
    relatedIds: ['sendReceipt', 'setPaymentDetails'],
    en: {
      title: 'Set your tax details',
      steps: [
        'In [common.tabs.More], open [more.items.Settings.title], then [more.items.PaymentSettings.title].',
        'Choose your dealer type and enter your [register.settings.taxId].',
        'Before your first receipt, you can also set the [register.settings.firstNumber].',
      ],
    },
    he: {
      title: 'פרטי העוסק והמע״מ',
      steps: [
        'בלשונית [common.tabs.More], פתחו את [more.items.Settings.title] ואז [more.items.PaymentSettings.title].',
        'בחרו סוג עוסק והזינו [register.settings.taxId].',
        'לפני הקבלה הראשונה אפשר לקבוע גם [register.settings.firstNumber].',
      ],
    },
  },
];
