// The portal imports this module, so it must not import react-native.

/** Colours that are identical in both schemes. */
export const palette = {
  accent: '#5CC871',
  onAccent: '#06240F',
  brand: '#0F3D24',
  brandInactive: '#3A3F3B',
  onBrand: '#FFFFFF',
  onBrandMuted: '#CFEBD6',
  leaf: '#2F9E55',
  yellow: '#FFC857',
  coral: '#F2785C',
  sky: '#4FB3D9',
  white: '#FFFFFF',
  black: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.22)',
};

export const lightColors = {
  ...palette,
  background: '#FFFFFF',
  surface: '#F4F6F4',
  card: '#FFFFFF',
  input: '#F0F2F0',
  border: '#E0E4E0',
  buttonBorder: '#D3D9D3',
  text: '#0B120D',
  textMuted: '#59635B',
  success: '#1B6E33',
  successTint: '#E3F5E7',
  danger: '#B3261E',
  dangerTint: '#FDE8E6',
  warning: '#7F4E00',
  warningTint: '#FFF1D1',
  info: '#14568F',
  infoTint: '#E1EFFB',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...palette,
  background: '#000000',
  surface: '#131614',
  card: '#171A18',
  input: '#202421',
  border: '#2B302C',
  buttonBorder: '#475048',
  text: '#FFFFFF',
  textMuted: '#A7B1A9',
  success: '#7BDB8D',
  successTint: '#12301B',
  danger: '#FF9C92',
  dangerTint: '#3B1512',
  warning: '#FFC857',
  warningTint: '#352706',
  info: '#8EC5F5',
  infoTint: '#0F283D',
};

export type Tone = 'neutral' | 'success' | 'danger' | 'warning' | 'info';

/** Per tone: the text colour, the fill behind that text, and the card stripe. */
export const tones: Record<
  Tone,
  { foreground: ColorName; tint: ColorName; stripe: ColorName }
> = {
  neutral: { foreground: 'text', tint: 'input', stripe: 'border' },
  success: { foreground: 'success', tint: 'successTint', stripe: 'accent' },
  danger: { foreground: 'danger', tint: 'dangerTint', stripe: 'coral' },
  warning: { foreground: 'warning', tint: 'warningTint', stripe: 'yellow' },
  info: { foreground: 'info', tint: 'infoTint', stripe: 'sky' },
};
