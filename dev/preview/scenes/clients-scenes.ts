import { createTestClient } from '../../test-api';
import type { Scene, SceneContext } from '../screenshots/scene';
import { newClientNames, openDemoClient, openNewClientFile } from './client-routes';

const list = { route: { name: 'Clients' } } as const;
const file = openDemoClient('ClientFile');
const notes = openDemoClient('ClientFile', 'notes');

/** Returns the client's ID. */
async function createDeletedClient({ api, language }: SceneContext): Promise<string> {
  const { id } = await createTestClient(api, { name: newClientNames[language] });
  await api.delete(`/clients/${id}`);
  return id;
}

export const clientsScenes: Scene[] = [
  { ...list, name: 'list' },
  { ...list, name: 'empty', login: 'emptyBusiness' },
  { ...list, name: 'loading', prepare: ({ hangRequests }) => hangRequests('/clients') },
  { ...list, name: 'error', prepare: ({ failRequests }) => failRequests('/clients') },
  { ...list, name: 'search', steps: ({ fill, t }) => fill(t('clients.search'), '555-011') },
  { ...list, name: 'no-matches', steps: ({ fill, t }) => fill(t('clients.search'), '058') },
  {
    ...list,
    name: 'long-name',
    steps: async ({ fill, tap, t }) => {
      await fill(t('clients.search'), '555-013');
      await tap('050-555-0133');
    },
  },
  { name: 'new', route: { name: 'EditClient' } },
  {
    name: 'invalid',
    route: { name: 'EditClient' },
    steps: ({ tap, t }) => tap(t('clients.addClient')),
  },
  {
    ...openDemoClient('EditClient'),
    name: 'saving',
    steps: async ({ hangRequests, tap, t }) => {
      await hangRequests(/^\/clients\/[^/]+$/);
      await tap(t('common.save'));
    },
  },
  { name: 'duplicate', route: { name: 'EditClient', params: { searchText: '050-555-0117' } } },
  {
    name: 'picker',
    route: { name: 'NewAppointment' },
    steps: ({ tap, t }) => tap(t('clients.choose')),
  },
  { ...file, name: 'file' },
  {
    ...file,
    name: 'file-loading',
    prepare: ({ hangRequests }) => hangRequests(/^\/clients\/.+/),
  },
  {
    ...file,
    name: 'file-error',
    prepare: ({ failRequests }) => failRequests(/^\/clients\/.+/),
  },
  {
    name: 'file-deleted',
    login: 'emptyBusiness',
    route: async (context) => ({
      name: 'ClientFile',
      params: { clientId: await createDeletedClient(context) },
    }),
  },
  { ...file, name: 'file-of-colleague', login: 'staff' },
  { ...file, name: 'offline', steps: ({ goOffline }) => goOffline() },
  { ...file, name: 'menu', steps: ({ tap, t }) => tap(t('common.moreActions')) },
  {
    ...file,
    name: 'erase',
    steps: async ({ tap, t }) => {
      await tap(t('common.moreActions'));
      await tap(t('clients.purge.action'));
    },
  },
  { ...openNewClientFile(), name: 'no-history' },
  { ...notes, name: 'notes' },
  { ...notes, name: 'add-note', steps: ({ tap, t }) => tap(t('clients.notes.add')) },
  { ...openNewClientFile('notes'), name: 'no-notes' },
  {
    ...notes,
    name: 'unsaved-note',
    steps: async ({ page, tap, t }) => {
      await tap(t('clients.notes.add'));
      await tap(t('clients.notes.copyPrevious'));
      await page.keyboard.press('Escape');
    },
  },
  {
    name: 'deleted',
    login: 'emptyBusiness',
    route: { name: 'DeletedClients' },
    prepare: createDeletedClient,
  },
];
