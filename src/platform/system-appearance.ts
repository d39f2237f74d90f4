/** What the system draws for the app: pickers, share sheets and the system bars. */
export interface SystemAppearance {
  /** While the theme is not `system`, `useColorScheme` returns it too. */
  applyTheme(theme: 'system' | 'light' | 'dark'): void;
}
