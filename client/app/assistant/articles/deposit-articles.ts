import type { Article } from './article';

export const depositArticles: Article[] = [
  {
    id: 'setPaymentDetails',
    route: 'PaymentSettings',
    relatedIds: ['requireDeposit', 'recordDeposit'],
    en: {
      title: 'Tell clients where to send a deposit',
      steps: [
        'In [common.tabs.More], open [more.items.Settings.title], then [more.items.PaymentSettings.title].',
        'Enter your Bit, PayBox or bank details and save.',
      ],
    },
    he: {
      title: 'לאן לקוחות מעבירים מקדמה',
      steps: [
        'בלשונית [common.tabs.More], פתחו את [more.items.Settings.title] ואז [more.items.PaymentSettings.title].',
        'הזינו את פרטי הביט, הפייבוקס או חשבון הבנק ושמרו.',
      ],
    },
  },
  {
    id: 'requireDeposit',
    route: 'Services',
    relatedIds: ['setPaymentDetails', 'recordDeposit'],
    en: {
      title: 'Take a deposit at booking',
      steps: [
        'Open [more.items.Services.title] and tap the service.',
        'Enter the [services.form.deposit] and save.',
        'An online booking then holds its time for 30 minutes while the client pays.',
      ],
    },
    he: {
      title: 'גביית מקדמה בקביעת תור',
      steps: [
        'פתחו את [more.items.Services.title] ולחצו על הטיפול.',
        'הזינו [services.form.deposit] ושמרו.',
        'תור שנקבע אונליין יישמר 30 דקות, עד לתשלום.',
      ],
    },
  },
  {
    id: 'recordDeposit',
    route: 'Register',
    relatedIds: ['refundDeposit', 'requireDeposit'],
    en: {
      title: 'Mark a deposit as paid',
      steps: [
        'Check that the money arrived.',
        'In [common.tabs.Register], open it under [register.history.tasks], or tap the deposit on the appointment.',
        "Choose the method and tap [register.deposit.actions.record]. It's credited when you charge.",
      ],
    },
    he: {
      title: 'סימון מקדמה ששולמה',
      steps: [
        'ודאו שהכסף הגיע.',
        'ב[common.tabs.Register], פתחו אותה תחת [register.history.tasks], או לחצו על המקדמה בתור.',
        'בחרו אמצעי תשלום ולחצו על [register.deposit.actions.record]. היא תקוזז בחיוב.',
      ],
    },
  },
  {
    id: 'refundDeposit',
    route: 'Register',
    relatedIds: ['recordDeposit', 'voidPayment'],
    en: {
      title: 'Refund a deposit',
      steps: [
        'After a timely cancellation, the refund appears in [common.tabs.Register], under [register.history.tasks].',
        'Send the money back to the client.',
        'Open the refund and tap [register.deposit.actions.refund].',
      ],
    },
    he: {
      title: 'החזר מקדמה',
      steps: [
        'אחרי ביטול בזמן, ההחזר מופיע ב[common.tabs.Register], תחת [register.history.tasks].',
        'העבירו את הכסף ללקוח.',
        'פתחו את ההחזר ולחצו על [register.deposit.actions.refund].',
      ],
    },
  },
];
