import type { Article } from './article';

export const dataArticles: Article[] = [
  {
    id: 'deleteClient',
    route: 'Clients',
    permission: 'clients.delete',
    relatedIds: ['mergeClients', 'blockClient'],
    en: {
      title: 'Delete a client or erase their data',
      steps: [
        "Open the client's file and tap the three dots.",
        '[clients.delete.action] removes them from the list and cancels their future appointments.',
        '[clients.purge.action] also erases photos, forms and notes. Receipts remain.',
      ],
    },
    he: {
      title: 'מחיקת לקוח או המידע שלו',
      steps: [
        'פתחו את תיק הלקוח ולחצו על שלוש הנקודות.',
        '[clients.delete.action] מסירה אותו מהרשימה ומבטלת את התורים העתידיים.',
        '[clients.purge.action] מוחקת גם תמונות, טפסים והערות. הקבלות נשמרות.',
      ],
    },
  },
  {
    id: 'mergeClients',
    route: 'Clients',
    permission: 'clients.delete',
    relatedIds: ['editClient', 'deleteClient'],
    en: {
      title: 'Merge duplicate clients',
      steps: [
        'Open the file you want to keep and tap the three dots.',
        'Tap [clients.merge.action] and choose the duplicate.',
        'Tap [clientData.merge.submit].',
      ],
    },
    he: {
      title: 'איחוד לקוחות כפולים',
      steps: [
        'פתחו את התיק שתרצו להשאיר ולחצו על שלוש הנקודות.',
        'לחצו על [clients.merge.action] ובחרו את התיק הכפול.',
        'לחצו על [clientData.merge.submit].',
      ],
    },
  },
  {
    id: 'blockClient',
    route: 'Clients',
    permission: 'clients.delete',
    relatedIds: ['markNoShow', 'requireDeposit'],
    en: {
      title: 'Block a client from booking online',
      steps: [
        "Open the client's file and tap the three dots.",
        'Tap [clientData.block.block]. You can still book them yourself.',
      ],
    },
    he: {
      title: 'חסימת לקוח מקביעת תור אונליין',
      steps: [
        'פתחו את תיק הלקוח ולחצו על שלוש הנקודות.',
        'לחצו על [clientData.block.block]. עדיין תוכלו לקבוע לו תור בעצמכם.',
      ],
    },
  },
  {
    id: 'importClients',
    route: 'ImportClients',
    relatedIds: ['addClient', 'exportData'],
    en: {
      title: 'Import clients',
      steps: [
        'In [common.tabs.More], open [more.items.Settings.title], then [more.items.ImportClients.title].',
        'Choose an Excel, CSV or vCard file, or pick from your contacts.',
        'Check the preview and import.',
      ],
    },
    he: {
      title: 'ייבוא לקוחות',
      steps: [
        'בלשונית [common.tabs.More], פתחו את [more.items.Settings.title] ואז [more.items.ImportClients.title].',
        'בחרו קובץ מאקסל או ממערכת אחרת, או בחרו מאנשי הקשר.',
        'בדקו את התצוגה המקדימה וייבאו.',
      ],
    },
  },
  {
    id: 'exportData',
    route: 'ExportData',
    relatedIds: ['exportPayments', 'importClients'],
    en: {
      title: 'Export clients or appointments',
      steps: [
        'In [common.tabs.More], open [more.items.Settings.title], then [more.items.ExportData.title].',
        'Tap [clientData.export.exportClients] or [clientData.export.exportAppointments].',
        'Save or send the Excel file.',
      ],
    },
    he: {
      title: 'ייצוא לקוחות או תורים',
      steps: [
        'בלשונית [common.tabs.More], פתחו את [more.items.Settings.title] ואז [more.items.ExportData.title].',
        'לחצו על [clientData.export.exportClients] או על [clientData.export.exportAppointments].',
        'שמרו או שלחו את קובץ האקסל.',
      ],
    },
  },
  {
    id: 'inviteDueClients',
    route: 'Today',
    relatedIds: ['rebookClient', 'stopMarketing'],
    en: {
      title: 'Bring back clients who are due',
      steps: [
        'Open [common.tabs.Today] and scroll to [today.due.title].',
        'Book the client, or send them your booking link if they agreed to marketing.',
      ],
    },
    he: {
      title: 'החזרת לקוחות שלא היו מזמן',
      steps: [
        'פתחו את [common.tabs.Today] וגללו אל [today.due.title].',
        'קבעו תור, או שלחו קישור לקביעת תור למי שהסכימו לדיוור.',
      ],
    },
  },
];
