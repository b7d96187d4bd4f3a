import { randomUUID } from 'node:crypto';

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

/** Replaces the upload's `clientId` with an unknown ID, so that the server responds with 404. */
async function rejectUploads({ page }: SceneContext): Promise<void> {
  await page.route(
    ({ pathname }) => pathname === '/media',
    (route) => {
      const url = new URL(route.request().url());
      url.searchParams.set('clientId', randomUUID());
      return route.continue({ url: url.href });
    },
  );
}

async function openListWithRejectedPhoto(context: SceneContext): Promise<void> {
  const { page, tap, t } = context;
  await queuePhoto(context, () => rejectUploads(context));
  await page.getByText(t('photos.states.rejected')).waitFor();
  await tap(t('common.back'));
  await tap(t('clients.title'));
  await page.getByText(t('photos.pending.rejected', { count: 1 })).waitFor();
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
  {
    ...pairs,
    name: 'queued',
    steps: async (context) => {
      await queuePhoto(context, context.goOffline);
      await context.page
        .getByText(context.t('photos.states.waiting'), { exact: true })
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
  {
    ...pairs,
    name: 'retrying',
    steps: async (context) => {
      await queuePhoto(context, () => context.failRequests('/media'));
      await context.tap(context.t('photos.states.retrying'));
    },
  },
  { ...pairs, name: 'rejected-banner', steps: openListWithRejectedPhoto },
  {
    ...pairs,
    name: 'rejected-review',
    steps: async (context) => {
      await openListWithRejectedPhoto(context);
      await context.tap(context.t('photos.pending.review'));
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
