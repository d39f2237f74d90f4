import type { ScreenBrightness } from '../../../src/platform';

export interface FakeBrightness extends ScreenBrightness {
  isMaximized: boolean;
}

export function createFakeBrightness(): FakeBrightness {
  const brightness: FakeBrightness = {
    isMaximized: false,
    async maximize() {
      brightness.isMaximized = true;
    },
    async restore() {
      brightness.isMaximized = false;
    },
  };
  return brightness;
}
