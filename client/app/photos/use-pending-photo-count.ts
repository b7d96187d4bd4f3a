import { usePendingPhotos } from './use-pending-photos';

export function usePendingPhotoCount(): number {
  return usePendingPhotos().length;
}
