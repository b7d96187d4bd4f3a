import type { Scene, SceneContext } from '../screenshots/scene';
import { openDemoClient, openNewClientFile } from './client-routes';

const pairs = openDemoClient('ClientFile', 'photos');

/** Picks a copy of a photo on screen, which `blockUpload` must keep from reaching the demo salon. */
async function queuePhoto(
  { page, tap, t }: SceneContext,
  blockUpload: () => Promise<unknown>,
): Promise<void> {
  const buffer = await page
    .getByRole('img', { name: t('photos.photoOf.before') })
    .first()
    .screenshot();
  await blockUpload();
  await tap(t('photos.add'));
  const fileChooser = page.waitForEvent('filechooser');
  await tap(t('photos.gallery'));
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

export const photosScenes: Scene[] = [
  { ...pairs, name: 'pairs' },
  { ...openNewClientFile('photos'), name: 'empty' },
  { ...pairs, name: 'add', steps: ({ tap, t }) => tap(t('photos.add')) },
  {
    ...pairs,
    name: 'camera-denied',
    deniesPermissions: true,
    steps: async ({ tap, t }) => {
      await tap(t('photos.add'));
      await tap(t('photos.camera'));
    },
  },
  { ...pairs, name: 'queued', steps: (context) => queuePhoto(context, context.goOffline) },
  {
    ...pairs,
    name: 'retrying',
    steps: async (context) => {
      await queuePhoto(context, () => context.failRequests('/media'));
      await context.tap(context.t('photos.states.retrying'));
    },
  },
  { ...pairs, name: 'slider', steps: ({ tap, t }) => tap(t('photos.photoOf.after')) },
  {
    ...pairs,
    name: 'both',
    steps: async ({ tap, t }) => {
      await tap(t('photos.photoOf.after'));
      await tap(t('photos.compare.both'));
    },
  },
];
