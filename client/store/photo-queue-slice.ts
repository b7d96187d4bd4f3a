import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PhotoKind } from '@/services/api/generated/api';

export interface PendingPhoto {
  /** Names the photo's file, and is the `Idempotency-Key` of its upload. */
  id: string;
  userId: string;
  /** Only this staff member's session shows and uploads the photo. */
  staffId: string;
  clientId: string;
  pairId: string;
  kind: PhotoKind;
  takenAt: string;
  failureCount: number;
  /** The server's reason for a refusal, which stops the automatic retries. */
  rejectionMessage?: string;
}

export type PhotoDetails = Pick<
  PendingPhoto,
  'userId' | 'staffId' | 'clientId' | 'pairId' | 'kind'
>;

/** The photos that have not reached the server. They outlive the session that took them. */
export interface PhotoQueueState {
  photos: PendingPhoto[];
  uploadingId: string | null;
  /** The details of the photo that the camera or the gallery is open for. */
  openCapture: PhotoDetails | null;
}

type PhotoChange = Pick<PendingPhoto, 'id'> & Partial<PendingPhoto>;

const initialState: PhotoQueueState = { photos: [], uploadingId: null, openCapture: null };

export const photoQueueSlice = createSlice({
  name: 'photoQueue',
  initialState,
  reducers: {
    addPendingPhoto: (state, { payload }: PayloadAction<PendingPhoto>) => {
      state.photos.push(payload);
    },
    updatePendingPhoto: (state, { payload }: PayloadAction<PhotoChange>) => {
      const photo = state.photos.find(({ id }) => id === payload.id);
      if (photo) Object.assign(photo, payload);
    },
    removePendingPhoto: (state, { payload }: PayloadAction<string>) => {
      state.photos = state.photos.filter(({ id }) => id !== payload);
    },
    setUploadingId: (state, { payload }: PayloadAction<string | null>) => {
      state.uploadingId = payload;
    },
    setOpenCapture: (state, { payload }: PayloadAction<PhotoDetails | null>) => {
      state.openCapture = payload;
    },
  },
});

export const {
  addPendingPhoto,
  updatePendingPhoto,
  removePendingPhoto,
  setUploadingId,
  setOpenCapture,
} = photoQueueSlice.actions;
