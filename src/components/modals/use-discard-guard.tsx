import React, { useRef, useState } from 'react';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardDialog: React.JSX.Element;
  /** Call after a successful save. It does nothing if the user has left meanwhile. */
  leaveScreen: (navigate?: () => void) => void;
}

/** Asks for confirmation before the screen is removed while `hasChanges` is true. */
export function useDiscardGuard(
  hasChanges: boolean,
  isSaving = false,
): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  const textKey = isSaving ? 'common.leaveWhileSaving' : 'common.discard';

  return {
    leaveScreen: (navigate = navigation.goBack) => {
      if (navigation.isFocused()) {
        isLeavingAllowed.current = true;
        navigate();
      }
    },
    discardDialog: (
      <ConfirmDialog
        visible={blockedAction !== undefined}
        tone="danger"
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        confirmLabel={t(`${textKey}.confirm`)}
        cancelLabel={t(`${textKey}.cancel`)}
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(undefined)}
      />
    ),
  };
}
