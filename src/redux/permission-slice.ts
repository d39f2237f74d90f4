import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PermissionState {
  /** Undefined until the system has answered. */
  canNotify?: boolean;
}

const initialState: PermissionState = {};

export const permissionSlice = createSlice({
  name: 'permission',
  initialState,
  reducers: {
    notificationPermissionRead: (_state, action: PayloadAction<boolean>) => ({
      canNotify: action.payload,
    }),
  },
  selectors: {
    selectCanNotify: permission => permission.canNotify,
  },
});

export const { notificationPermissionRead } = permissionSlice.actions;
export const { selectCanNotify } = permissionSlice.selectors;
