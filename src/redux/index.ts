export * from './hooks';
export * from './permission-slice';
export * from './session-slice';
export * from './settings-slice';
export type { AppStore, StoreDispatch, StoreState, StoreThunk } from './store';
