import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarMutation } from '../../../hooks/booking/useCalendarMutations';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { IconButton, showErrorToast, useConfirm } from '../../ui';

interface DeleteButtonProps {
  item: { id: string; name: string };
  consequence: string;
  mutation: CalendarMutation<string>;
  onDeleted: () => void;
}

export function DeleteButton({
  item,
  consequence,
  mutation,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('calendar.deleteTitle', { name: item.name }),
      message: consequence,
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(item.id, { onSuccess: onDeleted, onError: showErrorToast });
  }

  return (
    <IconButton
      icon="trash-outline"
      accessibilityLabel={t('common:actions.delete')}
      isLoading={mutation.isPending}
      disabled={!isOnline}
      onPress={confirmDeletion}
    />
  );
}
