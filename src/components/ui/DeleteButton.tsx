import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useConfirm } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { showErrorToast } from './toasts';

interface DeleteButtonProps {
  itemId: string;
  /** Receives `itemId`. */
  mutation: UseMutationResult<unknown, Error, string>;
  accessibilityLabel: string;
  confirmation: { title: string; message: string };
  onDeleted: () => void;
}

/** The header button that deletes an editor's item after a confirmation. */
export function DeleteButton({
  itemId,
  mutation,
  accessibilityLabel,
  confirmation,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...confirmation,
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(itemId, { onSuccess: onDeleted, onError: showErrorToast });
  }

  return (
    <IconButton
      icon="trash-outline"
      accessibilityLabel={accessibilityLabel}
      isLoading={mutation.isPending}
      disabled={!isOnline}
      onPress={confirmDeletion}
    />
  );
}
