import type { Photo, PhotoKind } from '@/services/api/generated/api';
import type { PendingPhoto } from '@/store/photo-queue-slice';

const maxVisitDurationMs = 12 * 60 * 60_000;

export const photoKinds: PhotoKind[] = ['before', 'after'];

export type AnyPhoto = Photo | PendingPhoto;

export interface PhotoPair extends Partial<Record<PhotoKind, AnyPhoto>> {
  /** Unique among the pairs, which `pairId` is not when two devices added the same half. */
  key: string;
  pairId: string;
  /** When its first photo was taken, in epoch milliseconds. */
  takenAtMs: number;
}

export function isStored(photo: AnyPhoto | undefined): photo is Photo {
  return photo !== undefined && 'fileKey' in photo;
}

/** Returns the pairs, latest first. A pending photo that the server already lists appears once. */
export function groupIntoPairs(storedPhotos: Photo[], pendingPhotos: PendingPhoto[]): PhotoPair[] {
  const unlistedPhotos = pendingPhotos.filter(
    ({ pairId, kind }) =>
      !storedPhotos.some((photo) => photo.pairId === pairId && photo.kind === kind),
  );
  const photos = [...storedPhotos, ...unlistedPhotos].sort(
    (a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt),
  );
  const pairs: PhotoPair[] = [];
  for (const photo of photos) {
    const { pairId, kind } = photo;
    const relatedPairs = pairs.filter((pair) => pair.pairId === pairId);
    const openPair = relatedPairs.find((pair) => !pair[kind]);
    if (openPair) {
      openPair[kind] = photo;
    } else {
      const key = `${pairId}/${relatedPairs.length}`;
      pairs.unshift({ key, pairId, takenAtMs: Date.parse(photo.takenAt), [kind]: photo });
    }
  }
  return pairs;
}

/** Returns the latest pair of the current visit that lacks a photo of `kind`. */
export function findOpenPair(
  pairs: PhotoPair[],
  kind: PhotoKind,
  nowMs: number,
): PhotoPair | undefined {
  return pairs.find((pair) => !pair[kind] && nowMs - pair.takenAtMs < maxVisitDurationMs);
}
