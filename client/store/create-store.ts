import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import { api } from '@/services/api/generated/api';
import type { Environment } from '@/services/environment';

import { createCacheListener } from './cache-listener';
import {
  calendarPreferencesSlice,
  type CalendarPreferencesState,
} from './calendar-preferences-slice';
import { connectivitySlice, type ConnectivityState } from './connectivity-slice';
import {
  createOfflineCacheReducer,
  restoreOfflineCache,
  type OfflineCacheState,
} from './offline-cache';
import { persistOptions } from './persist-options';
import { photoQueueSlice, type PhotoQueueState } from './photo-queue-slice';
import { preferencesSlice, type PreferencesState } from './preferences-slice';
import { createSessionListener } from './session-listener';
import { sessionSlice, type SessionState } from './session-slice';
import { syncSlice, type SyncState } from './sync-slice';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  session: SessionState;
  connectivity: ConnectivityState;
  preferences: PreferencesState;
  calendarPreferences: CalendarPreferencesState;
  offlineCache: OfflineCacheState;
  sync: SyncState;
  photoQueue: PhotoQueueState;
}

export type AppDispatch = ThunkDispatch<RootState, Environment, UnknownAction>;

export interface PersistedStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  persistor: Persistor;
}

export function createStore(environment: Environment): PersistedStore {
  const { secureStorage, cacheStorage } = environment.device;
  const cacheOptions = { ...persistOptions, storage: cacheStorage };

  const reducer = combineReducers({
    api: api.reducer,
    connectivity: connectivitySlice.reducer,
    session: persistReducer(
      { ...persistOptions, key: 'session', storage: secureStorage },
      sessionSlice.reducer,
    ),
    preferences: persistReducer({ ...cacheOptions, key: 'preferences' }, preferencesSlice.reducer),
    calendarPreferences: persistReducer(
      { ...cacheOptions, key: 'calendarPreferences' },
      calendarPreferencesSlice.reducer,
    ),
    photoQueue: persistReducer(
      { ...cacheOptions, key: 'photoQueue', whitelist: ['photos', 'openCapture'] },
      photoQueueSlice.reducer,
    ),
    sync: persistReducer({ ...cacheOptions, key: 'sync' }, syncSlice.reducer),
    offlineCache: createOfflineCacheReducer(cacheStorage),
  });

  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: environment },
        // Both checks traverse the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createCacheListener(environment.device), createSessionListener())
        .concat(api.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  const persistor = persistStore(store, null, () => store.dispatch(restoreOfflineCache));
  return { store, persistor };
}
