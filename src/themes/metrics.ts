export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  gutter: 16,
} as const;

export const radius = { input: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  icon: 22,
  touchTarget: 44,
  header: 52,
  button: 54,
  input: 56,
  menuRow: 62,
  /** Bottom padding that lets a tab's content scroll clear of the action disc. */
  actionDiscClearance: 96,
} as const;
