import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';

import type { ScreenBrightness } from '../screen-brightness';

export function createScreenBrightness(): ScreenBrightness {
  // On Android the level is -1 while the window follows the system setting.
  let previousLevel: number | null = null;
  let lastOperation = Promise.resolve();

  // Reading the level is asynchronous, so an unqueued `restore` could finish
  // before the `maximize` that preceded it.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    maximize: () =>
      enqueueOperation(async () => {
        previousLevel ??= await getBrightnessLevel();
        await setBrightnessLevel(1);
      }),
    restore: () =>
      enqueueOperation(async () => {
        if (previousLevel !== null) {
          await setBrightnessLevel(previousLevel);
          previousLevel = null;
        }
      }),
  };
}
