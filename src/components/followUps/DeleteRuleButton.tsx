import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteRule } from '../../hooks/followUps/useFollowUpSetup';
import { DeleteButton } from '../ui';

interface DeleteRuleButtonProps {
  ruleId: string;
  onDeleted: () => void;
}

export function DeleteRuleButton({ ruleId, onDeleted }: DeleteRuleButtonProps): ReactElement {
  const { t } = useTranslation('followUps');
  const mutation = useDeleteRule();
  return (
    <DeleteButton
      itemId={ruleId}
      mutation={mutation}
      accessibilityLabel={t('deletion.label')}
      confirmation={{ title: t('deletion.title'), message: t('deletion.message') }}
      onDeleted={onDeleted}
    />
  );
}
