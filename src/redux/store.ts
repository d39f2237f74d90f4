import {
  combineReducers,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, type PersistState, type Storage } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2';

import type { KeyValueStorage } from '../platform';
import { baseApi } from '../services/api/base-api';
import type { AppServices } from '../services/app-services';
import { createOfflineMiddleware } from '../services/offline/offline-middleware';
import { permissionSlice } from './permission-slice';
import { sessionSlice } from './session-slice';
import { settingsSlice } from './settings-slice';

const rootReducer = combineReducers({
  api: baseApi.reducer,
  permission: permissionSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
});

type SliceStates = ReturnType<typeof rootReducer>;

export type StoreState = SliceStates & { _persist: PersistState };
export type StoreDispatch = ThunkDispatch<
  StoreState,
  AppServices,
  UnknownAction
>;
export type StoreThunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  AppServices,
  UnknownAction
>;
export type AppStore = EnhancedStore<StoreState> & { dispatch: StoreDispatch };

function toPersistStorage(storage: KeyValueStorage): Storage {
  return {
    getItem: async (key: string) => storage.getItem(key),
    setItem: async (key: string, value: string) => storage.setItem(key, value),
    removeItem: async (key: string) => storage.removeItem(key),
  };
}

export function createAppStore(services: AppServices): AppStore {
  const persistConfig = {
    key: 'root',
    version: 1,
    storage: toPersistStorage(services.platform.publicStorage),
    whitelist: ['settings'],
    // Merges each slice with its initial state, so that a new setting gets its default.
    stateReconciler: autoMergeLevel2<SliceStates>,
    timeout: 0,
  };
  return configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse every cached response on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createOfflineMiddleware(services.savedResponses),
        baseApi.middleware,
      ),
  });
}
