import type { Photo, PhotoKind } from '@/services/api/generated/api';
import type { PendingPhoto } from '@/store/photo-queue-slice';

import { findOpenPair, groupIntoPairs } from './photo-pairs';

const takenAt = '2027-01-12T08:00:00Z';

function createStoredPhoto(id: string, kind: PhotoKind): Photo {
  return { id, kind, pairId: 'pair', takenAt, fileKey: id, thumbnailKey: id };
}

function createPendingPhoto(kind: PhotoKind): PendingPhoto {
  return {
    id: 'pending',
    kind,
    pairId: 'pair',
    takenAt,
    userId: 'user',
    staffId: 'dana',
    clientId: 'noa',
    failureCount: 0,
  };
}

const before = createStoredPhoto('before', 'before');

test('pairs a stored photo with a pending one', () => {
  const after = createPendingPhoto('after');

  expect(groupIntoPairs([before], [after])).toMatchObject([{ before, after }]);
});

test('shows a pending photo once when the server already lists it', () => {
  expect(groupIntoPairs([before], [createPendingPhoto('before')])).toMatchObject([{ before }]);
});

test('shows both photos when two devices added the same half', () => {
  const secondBefore = createStoredPhoto('second', 'before');

  expect(groupIntoPairs([before, secondBefore], [])).toMatchObject([
    { before: secondBefore },
    { before },
  ]);
});

test('does not complete the pair of an earlier visit', () => {
  const pairs = groupIntoPairs([before], []);

  expect(findOpenPair(pairs, 'after', Date.parse('2027-01-13T08:00:00Z'))).toBeUndefined();
});
