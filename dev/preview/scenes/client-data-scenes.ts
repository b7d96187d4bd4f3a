import { createTestClient } from '../../test-api';
import type { Scene, SceneContext } from '../screenshots/scene';
import { newClientNames } from './client-routes';

const csvFiles = {
  en: `First Name,Last Name,Mobile Number,Email,Date of Birth
Maayan,Shapira,972523456701,maayan@example.com,03/04/1990
Rivka,Avraham,972523456702,,05/11/1984
Noa,Cohen,972505550117,,
Daniel,Paz,972523,,`,
  he: `שם פרטי;שם משפחה;נייד;אימייל;תאריך לידה
מעיין;שפירא;523456701;maayan@example.com;03/04/1990
רבקה;אברהם;523456702;;05/11/1984
נועה;כהן;505550117;;
דניאל;פז;52345;;`,
};

async function chooseFile({ page, tap, t }: SceneContext, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tap(t('clientData.import.fromFile'));
  await (
    await fileChooser
  ).setFiles({ name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

function openContacts({ tap, t }: SceneContext): Promise<void> {
  return tap(t('clientData.import.fromContacts'));
}

const route = { name: 'ImportClients' } as const;

export const clientDataScenes: Scene[] = [
  { name: 'import', route },
  {
    name: 'file-preview',
    route,
    steps: (context) => chooseFile(context, csvFiles[context.language]),
  },
  {
    name: 'file-columns',
    route,
    steps: async (context) => {
      await chooseFile(context, csvFiles[context.language]);
      await context.tap(context.t('clientData.fields.ignored'));
    },
  },
  {
    name: 'file-rejected',
    route,
    steps: (context) => chooseFile(context, 'Name,Note\nNoa,"open\nIdo,'),
  },
  {
    name: 'file-result',
    login: 'emptyBusiness',
    route,
    steps: async (context) => {
      const { tap, t, language } = context;
      await chooseFile(context, csvFiles[language]);
      await tap(t('clientData.dateOrder.month_first'));
      await tap(t('clientData.import.submit', { count: 3 }));
    },
  },
  {
    name: 'contacts',
    route,
    steps: async (context) => {
      await openContacts(context);
      await context.tap(context.t('clientData.contacts.selectAll'));
    },
  },
  { name: 'contacts-denied', route, deniesPermissions: true, steps: openContacts },
  { name: 'export', route: { name: 'ExportData' } },
  {
    name: 'merge',
    login: 'emptyBusiness',
    route: async ({ api, language }) => {
      const name = newClientNames[language];
      const { id } = await createTestClient(api, { name, phone: '0505550142' });
      await createTestClient(api, { name, phone: '0525550198' });
      return { name: 'MergeClient', params: { clientId: id } };
    },
    steps: ({ page }) => page.getByRole('checkbox').click(),
  },
];
