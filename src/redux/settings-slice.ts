import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n/languages';

export type ThemeSetting = 'system' | 'light' | 'dark';
export type LanguageSetting = 'system' | Language;

/** Device preferences. They are persisted, and survive a sign-out. */
export interface Settings {
  theme: ThemeSetting;
  language: LanguageSetting;
  tutorialSeen: boolean;
}

const initialState: Settings = {
  theme: 'system',
  language: 'system',
  tutorialSeen: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
  selectors: {
    selectSettings: settings => settings,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
