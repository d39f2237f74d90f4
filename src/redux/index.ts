export * from './hooks';
export * from './permission-slice';
export * from './session-slice';
export * from './settings-slice';
export type { AppStore, StoreThunk } from './store';
