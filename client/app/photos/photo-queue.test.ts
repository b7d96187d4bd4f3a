import type { PendingPhoto } from '@/store/photo-queue-slice';

import { findNextUpload, getRetryDelayMs } from './photo-queue';

test('doubles the retry delay up to five minutes', () => {
  expect([0, 1, 2, 3, 20].map(getRetryDelayMs)).toEqual([0, 2000, 4000, 8000, 300_000]);
});

test('uploads a new photo before one that keeps failing', () => {
  const photos = [
    { id: 'failing', failureCount: 3 },
    { id: 'new', failureCount: 0 },
  ] as PendingPhoto[];

  expect(findNextUpload(photos)?.id).toBe('new');
});

test('does not retry a photo that the server rejected', () => {
  const photos = [
    { id: 'rejected', failureCount: 1, rejectionMessage: 'Too large' },
  ] as PendingPhoto[];

  expect(findNextUpload(photos)).toBeUndefined();
});
