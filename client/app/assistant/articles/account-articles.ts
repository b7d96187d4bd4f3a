import type { Article } from './article';

export const accountArticles: Article[] = [
  {
    id: 'askByVoice',
    route: 'Assistant',
    relatedIds: ['changeLanguage', 'workOffline'],
    en: {
      title: 'Ask by voice',
      steps: [
        'Hold the microphone below, speak and let go.',
        "If your device can't do that in your language, use the keyboard's microphone key.",
      ],
    },
    he: {
      title: 'שאלה בקול',
      steps: [
        'החזיקו את המיקרופון שלמטה, דברו ושחררו.',
        'אם המכשיר לא תומך בזה בעברית, השתמשו במיקרופון שבמקלדת.',
      ],
    },
  },
  {
    id: 'changeLanguage',
    route: 'Account',
    relatedIds: ['editClient', 'changePassword'],
    en: {
      title: "Change the app's language",
      steps: [
        'In [common.tabs.More], open [more.items.Settings.title], then [more.items.Account.title].',
        'Tap [account.language] and choose. The app restarts.',
      ],
    },
    he: {
      title: 'שינוי שפת האפליקציה',
      steps: [
        'בלשונית [common.tabs.More], פתחו את [more.items.Settings.title] ואז [more.items.Account.title].',
        'לחצו על [account.language] ובחרו. האפליקציה תופעל מחדש.',
      ],
    },
  },
  {
    id: 'changePassword',
    route: 'Account',
    relatedIds: ['verifyEmail', 'signOut'],
    en: {
      title: 'Change or reset your password',
      steps: [
        'In [more.items.Account.title], tap [account.password.change].',
        'If you forgot it, sign out and tap [auth.forgotPassword] to get a code.',
      ],
    },
    he: {
      title: 'שינוי או איפוס סיסמה',
      steps: [
        'במסך [more.items.Account.title], לחצו על [account.password.change].',
        'אם שכחתם אותה, התנתקו ולחצו על [auth.forgotPassword] כדי לקבל קוד.',
      ],
    },
  },
  {
    id: 'verifyEmail',
    route: 'Account',
    relatedIds: ['changePassword', 'switchBusiness'],
    en: {
      title: 'Verify your email',
      steps: [
        'In [more.items.Account.title], tap [account.verification.action].',
        'Enter the code from the email.',
      ],
    },
    he: {
      title: 'אימות האימייל',
      steps: [
        'במסך [more.items.Account.title], לחצו על [account.verification.action].',
        'הזינו את הקוד שקיבלתם באימייל.',
      ],
    },
  },
  {
    id: 'switchBusiness',
    route: 'Account',
    relatedIds: ['addStaff', 'signOut'],
    en: {
      title: 'Switch or add a business',
      steps: [
        'In [more.items.Account.title], find [account.businesses.title].',
        'Tap a business to switch to it, or [account.businesses.add].',
        'If you were invited to one, tap [account.join.title].',
      ],
    },
    he: {
      title: 'מעבר בין עסקים או הוספת עסק',
      steps: [
        'במסך [more.items.Account.title], גללו אל [account.businesses.title].',
        'לחצו על עסק כדי לעבור אליו, או על [account.businesses.add].',
        'אם הוזמנתם לעסק, לחצו על [account.join.title].',
      ],
    },
  },
  {
    id: 'signOut',
    route: 'Account',
    relatedIds: ['switchBusiness', 'deleteAccount'],
    en: {
      title: 'Sign out',
      steps: [
        'In [common.tabs.More], open [more.items.Settings.title], then [more.items.Account.title].',
        'Tap [common.signOut].',
      ],
    },
    he: {
      title: 'התנתקות',
      steps: [
        'בלשונית [common.tabs.More], פתחו את [more.items.Settings.title] ואז [more.items.Account.title].',
        'לחצו על [common.signOut].',
      ],
    },
  },
  {
    id: 'deleteAccount',
    route: 'Account',
    relatedIds: ['exportData', 'signOut'],
    en: {
      title: 'Delete your account',
      steps: [
        'Export anything you want to keep.',
        'In [more.items.Account.title], tap [account.deletion.title].',
        'Read what will close, and confirm.',
      ],
    },
    he: {
      title: 'מחיקת החשבון',
      steps: [
        'ייצאו את מה שתרצו לשמור.',
        'במסך [more.items.Account.title], לחצו על [account.deletion.title].',
        'קראו מה ייסגר ואשרו.',
      ],
    },
  },
];
