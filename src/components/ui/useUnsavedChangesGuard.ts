import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmDialog';

interface UnsavedChangesGuard {
  /** Goes back without the confirmation, for use after a save or a deletion. */
  leaveScreen: () => void;
}

/** Returns a function that resolves to whether the user agrees to discard what they entered. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation('ui');
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('unsavedChanges.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}

/** Asks for confirmation before the screen is removed while `hasUnsavedChanges`. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isBypassedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isBypassedRef.current) {
      navigation.dispatch(action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  function leaveScreen(): void {
    isBypassedRef.current = true;
    navigation.goBack();
  }

  return { leaveScreen };
}
