import { combineReducers, createAction, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';

import { countDaysBetween, type LocalDate } from '@kavua/common/local-date';
import { api } from '@/services/api/generated/api';
import type { KeyValueStorage } from '@/services/device/storage';

import { createChunkedStorage } from './chunked-storage';
import type { AppDispatch, RootState } from './create-store';
import { persistOptions } from './persist-options';

// Increment it when a persisted response changes shape: data of another version is discarded.
const cacheVersion = 1;

/** The weeks that are available offline, relative to the current one. */
export const persistedWeekOffsets = [0, 1, -1, 2, 3, 4];

const fixedSlots = ['session', 'business', 'staff', 'services', 'clients'] as const;
const weekSlots = persistedWeekOffsets.map((_, index) => `week${index}` as const);
const referenceSunday = '2000-01-02';

/** Names a storage key that holds one query's result. */
export type CacheSlot = (typeof fixedSlots)[number] | (typeof weekSlots)[number];

export interface PersistedQuery {
  endpointName: string;
  arg?: unknown;
  value: unknown;
}

interface SlotState {
  query: PersistedQuery | null;
}

export type OfflineCacheState = Record<string, SlotState>;

export const persistQuery = createAction<{ slot: CacheSlot; query: PersistedQuery }>(
  'offlineCache/persistQuery',
);

/** Weeks share a ring of slots, so a week that enters the range replaces the one that left it. */
export function getWeekSlot(weekStart: LocalDate): CacheSlot {
  return weekSlots[Math.abs(countDaysBetween(referenceSunday, weekStart) / 7) % weekSlots.length];
}

async function discardOtherVersions(state: PersistedState): Promise<PersistedState> {
  return state?._persist?.version === cacheVersion ? state : undefined;
}

function createSlotReducer(slot: CacheSlot): Reducer<SlotState> {
  return (state = { query: null }, action) => {
    if (api.util.resetApiState.match(action)) return { query: null };
    const isForSlot = persistQuery.match(action) && action.payload.slot === slot;
    return isForSlot ? { query: action.payload.query } : state;
  };
}

/** Returns the reducer that mirrors queries to `cacheStorage`. Resetting the API clears it too. */
export function createOfflineCacheReducer(
  cacheStorage: KeyValueStorage,
): Reducer<OfflineCacheState> {
  const config = {
    ...persistOptions,
    storage: createChunkedStorage(cacheStorage),
    version: cacheVersion,
    migrate: discardOtherVersions,
  };
  const reducers = [...fixedSlots, ...weekSlots].map((slot) => [
    slot,
    persistReducer({ ...config, key: `cache.${slot}` }, createSlotReducer(slot)),
  ]);
  return combineReducers<Record<string, Reducer<SlotState>>>(Object.fromEntries(reducers));
}

/** A thunk that copies the rehydrated queries into the API cache, or clears them if signed out. */
export function restoreOfflineCache(dispatch: AppDispatch, getState: () => RootState): void {
  const { session, offlineCache } = getState();
  const queries = Object.values(offlineCache).flatMap((slot) => slot.query ?? []);
  if (queries.length === 0) return;
  dispatch(
    session.token
      ? api.util.upsertQueryEntries(queries as Parameters<typeof api.util.upsertQueryEntries>[0])
      : api.util.resetApiState(),
  );
}
