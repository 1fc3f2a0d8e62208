import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmDialog';

interface UnsavedChangesGuard {
  /** Goes back without the confirmation, for use after a save or a deletion. */
  leaveScreen: () => void;
}

/** Asks for confirmation before the screen is removed while `hasUnsavedChanges`. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isBypassedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isBypassedRef.current) {
      navigation.dispatch(action);
      return;
    }
    void requestConfirmation({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('unsavedChanges.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  function leaveScreen(): void {
    isBypassedRef.current = true;
    navigation.goBack();
  }

  return { leaveScreen };
}
