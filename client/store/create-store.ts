import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import { api } from '@/services/api/generated/api';
import type { Environment } from '@/services/environment';

import { connectivitySlice, type ConnectivityState } from './connectivity-slice';
import { preferencesSlice, type PreferencesState } from './preferences-slice';
import { endSession, sessionSlice, startSession, type SessionState } from './session-slice';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  session: SessionState;
  connectivity: ConnectivityState;
  preferences: PreferencesState;
}

export type AppDispatch = ThunkDispatch<RootState, Environment, UnknownAction>;

export interface PersistedStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  persistor: Persistor;
}

// Secure storage rejects the colon of the default prefix. The default timeout would replace
// stored state with the initial state after a slow read.
const persistOptions = { keyPrefix: 'kavua.', timeout: 0 };

export function createStore(environment: Environment): PersistedStore {
  const { secureStorage, cacheStorage } = environment.device;

  const listener = createListenerMiddleware();
  listener.startListening({
    matcher: isAnyOf(startSession, endSession),
    effect: (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
    },
  });

  const reducer = combineReducers({
    api: api.reducer,
    connectivity: connectivitySlice.reducer,
    session: persistReducer(
      { ...persistOptions, key: 'session', storage: secureStorage },
      sessionSlice.reducer,
    ),
    preferences: persistReducer(
      { ...persistOptions, key: 'preferences', storage: cacheStorage },
      preferencesSlice.reducer,
    ),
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
        .prepend(listener.middleware)
        .concat(api.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  return { store, persistor: persistStore(store) };
}
