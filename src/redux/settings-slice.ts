import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n/languages';

export type ThemeSetting = 'system' | 'light' | 'dark';
type LanguageSetting = 'system' | Language;

/** Device preferences. They are persisted, and survive a sign-out. */
export interface Settings {
  theme: ThemeSetting;
  language: LanguageSetting;
  tutorialSeen: boolean;
  notificationsEnabled: boolean;
  notificationPromptSeen: boolean;
  /** The time of the newest notice read as a visitor, in milliseconds since the epoch. */
  noticesReadUntil: number;
}

const initialState: Settings = {
  theme: 'system',
  language: 'system',
  tutorialSeen: false,
  notificationsEnabled: true,
  notificationPromptSeen: false,
  noticesReadUntil: 0,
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
