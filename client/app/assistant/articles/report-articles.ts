import type { Article } from './article';

export const reportArticles: Article[] = [
  {
    id: 'viewReports',
    route: 'Reports',
    relatedIds: ['exportPayments', 'viewPayments'],
    en: {
      title: 'See revenue and reports',
      steps: [
        'Open [common.tabs.More], then [more.items.Reports.title].',
        'Choose a week, month, year or your own dates.',
        'Under [reports.revenueBy], switch between method, staff and service.',
      ],
    },
    he: {
      title: 'הכנסות ודוחות',
      steps: [
        'פתחו את [common.tabs.More] ואז [more.items.Reports.title].',
        'בחרו שבוע, חודש, שנה או טווח תאריכים.',
        'תחת [reports.revenueBy], עברו בין אמצעי תשלום, צוות וטיפול.',
      ],
    },
  },
  {
    id: 'exportPayments',
    route: 'Reports',
    relatedIds: ['viewReports', 'exportData'],
    en: {
      title: 'Export payments for your accountant',
      steps: [
        'Open [more.items.Reports.title] and choose the period.',
        'Tap the share button at the top, and send the Excel file.',
      ],
    },
    he: {
      title: 'ייצוא תשלומים לרואה החשבון',
      steps: [
        'פתחו את [more.items.Reports.title] ובחרו תקופה.',
        'לחצו על כפתור השיתוף למעלה ושלחו את קובץ האקסל.',
      ],
    },
  },
];
