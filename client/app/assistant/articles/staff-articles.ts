import type { Article } from './article';

export const staffArticles: Article[] = [
  {
    id: 'addStaff',
    route: 'Staff',
    relatedIds: ['editRole', 'setStaffHours'],
    en: {
      title: 'Add a staff member',
      steps: [
        'Open [common.tabs.More], then [more.items.Staff.title].',
        'Tap +, enter a name and choose a role.',
        'To give them a login, enter their phone or email. Then tap [common.save].',
      ],
    },
    he: {
      title: 'הוספת איש צוות',
      steps: [
        'פתחו את [common.tabs.More] ואז [more.items.Staff.title].',
        'לחצו על +, הזינו שם ובחרו תפקיד.',
        'כדי לתת גישה לאפליקציה, הזינו טלפון או אימייל. בסיום לחצו על [common.save].',
      ],
    },
  },
  {
    id: 'editRole',
    route: 'Staff',
    relatedIds: ['addStaff', 'removeStaff'],
    en: {
      title: 'Change what a role can do',
      steps: [
        'In [more.items.Staff.title], open [staff.tabs.roles].',
        'Tap a role, switch its [staff.roles.permissions] and save. It applies at once.',
        'To give someone another role, edit them under [staff.tabs.team].',
      ],
    },
    he: {
      title: 'שינוי הרשאות של תפקיד',
      steps: [
        'במסך [more.items.Staff.title], פתחו את [staff.tabs.roles].',
        'לחצו על תפקיד, שנו את ה[staff.roles.permissions] ושמרו. השינוי חל מיד.',
        'כדי לתת למישהו תפקיד אחר, ערכו אותו תחת [staff.tabs.team].',
      ],
    },
  },
  {
    id: 'setStaffHours',
    route: 'Staff',
    relatedIds: ['setOpeningHours', 'addTimeOff'],
    en: {
      title: 'Set working hours for a staff member',
      steps: [
        'In [more.items.Staff.title], tap the person, then [staff.hours.title].',
        'Turn on [staff.hours.own].',
        'Set their days and save.',
      ],
    },
    he: {
      title: 'שעות עבודה לאיש צוות',
      steps: [
        'במסך [more.items.Staff.title], לחצו על איש הצוות ואז על [staff.hours.title].',
        'הפעילו את [staff.hours.own].',
        'קבעו את הימים ושמרו.',
      ],
    },
  },
  {
    id: 'setStaffServices',
    route: 'Services',
    relatedIds: ['addService', 'addStaff'],
    en: {
      title: 'Choose who performs a service, and at what price',
      steps: [
        'Open [more.items.Services.title] and tap the service.',
        'Under [services.form.staff], turn off [services.form.allStaff] and tick the people.',
        'Tap a person to give them their own price or duration, and save.',
      ],
    },
    he: {
      title: 'מי עושה כל טיפול ובאיזה מחיר',
      steps: [
        'פתחו את [more.items.Services.title] ולחצו על הטיפול.',
        'תחת [services.form.staff], כבו את [services.form.allStaff] וסמנו את אנשי הצוות.',
        'לחצו על איש צוות כדי לקבוע לו מחיר או משך משלו, ושמרו.',
      ],
    },
  },
  {
    id: 'removeStaff',
    route: 'Staff',
    relatedIds: ['addStaff', 'moveAppointment'],
    en: {
      title: 'Remove someone who left',
      steps: [
        'In [more.items.Staff.title], tap the person.',
        "Tap [staff.deactivation.action]. They're signed out at once.",
        'Move the appointments listed there to someone else.',
      ],
    },
    he: {
      title: 'הסרת איש צוות שעזב',
      steps: [
        'במסך [more.items.Staff.title], לחצו על איש הצוות.',
        'לחצו על [staff.deactivation.action]. הגישה נחסמת מיד.',
        'העבירו את התורים שמופיעים שם לאיש צוות אחר.',
      ],
    },
  },
];
