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
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks for confirmation before the screen is removed while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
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

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardDialog: (
      <ConfirmDialog
        visible={blockedAction !== undefined}
        tone="danger"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(undefined)}
      />
    ),
  };
}
