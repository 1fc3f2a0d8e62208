import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member, Role } from '../../api/generated';
import { useChangeMemberRole, useRemoveMember } from '../../hooks/team/useTeam';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, Notice, OfflineBanner, Sheet, showErrorToast, showToast, useConfirm } from '../ui';
import { RolePicker } from './RolePicker';

interface MemberSheetProps {
  member: Member;
  isLastOwner: boolean;
  onClose: () => void;
}

export function MemberSheet({ member, isLastOwner, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation('team');
  const { id, name } = member;
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const changeRole = useChangeMemberRole();
  const removeMember = useRemoveMember();

  async function confirmRoleChange(role: Role): Promise<void> {
    if (role === member.role) return;
    const isConfirmed = await requestConfirmation({
      title: t(`changeRole.${role}.title`, { name }),
      message: t(`changeRole.${role}.message`, { name }),
      confirmLabel: t('changeRole.confirm'),
    });
    if (isConfirmed) {
      changeRole.mutate({ id, role }, { onSuccess: onClose, onError: showErrorToast });
    }
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('remove.title', { name }),
      message: t('remove.message', { name }),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember
      .mutateAsync(id)
      .then(() => showToast(t('remove.done', { name })), showErrorToast);
  }

  return (
    <Sheet isOpen onClose={onClose} title={name} description={member.email} className="gap-4">
      <OfflineBanner className="rounded-xl" />
      <RolePicker
        value={member.role}
        onChange={confirmRoleChange}
        disabled={isLastOwner || !isOnline || changeRole.isPending}
      />
      {isLastOwner ? (
        <Notice
          variant="neutral"
          icon="information-circle-outline"
          title={t('lastOwner.title')}
          message={t('lastOwner.message')}
        />
      ) : (
        <Button
          variant="secondary"
          tone="danger"
          label={t('remove.action')}
          disabled={!isOnline}
          isLoading={removeMember.isPending}
          onPress={confirmRemoval}
        />
      )}
    </Sheet>
  );
}
