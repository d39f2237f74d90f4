import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useStackNavigation } from './use-stack-navigation';

/** The current step of a screen with steps. Going back, by any means, opens the previous step. */
export function useStepIndex(): [number, (index: number) => void] {
  const navigation = useStackNavigation();
  const [stepIndex, setStepIndex] = useState(0);

  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      setStepIndex(stepIndex - 1);
    } else {
      navigation.dispatch(action);
    }
  });

  return [stepIndex, setStepIndex];
}
