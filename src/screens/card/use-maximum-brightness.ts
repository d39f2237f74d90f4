import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../../platform';

/** Maximizes the brightness while the screen is focused and the app is in the foreground. */
export function useMaximumBrightness(): void {
  const { brightness } = usePlatform();

  useFocusEffect(
    useCallback(() => {
      void brightness.maximize();
      const subscription = AppState.addEventListener('change', state =>
        state === 'active' ? brightness.maximize() : brightness.restore(),
      );
      return () => {
        subscription.remove();
        void brightness.restore();
      };
    }, [brightness]),
  );
}
