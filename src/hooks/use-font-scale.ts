import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Scales `width` by the system's font setting, for a box that must keep fitting its text. */
export function useScaledWidth(width: number): number {
  return width * useWindowDimensions().fontScale;
}

/** Whether the system's font is so large that side-by-side layouts must stack. */
export function useHasLargeFont(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
