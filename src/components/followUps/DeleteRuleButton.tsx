import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteRule } from '../../hooks/followUps/useFollowUpSetup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { IconButton, showErrorToast, useConfirm } from '../ui';

interface DeleteRuleButtonProps {
  ruleId: string;
  onDeleted: () => void;
}

export function DeleteRuleButton({ ruleId, onDeleted }: DeleteRuleButtonProps): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const { mutate: deleteRule, isPending } = useDeleteRule();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteRule(ruleId, { onSuccess: onDeleted, onError: showErrorToast });
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      accessibilityLabel={t('deletion.label')}
      onPress={confirmDeletion}
      isLoading={isPending}
      disabled={!isOnline}
    />
  );
}
