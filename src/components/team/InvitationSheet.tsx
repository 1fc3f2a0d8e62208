import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invitation, SentInvitation } from '../../api/generated';
import { useResendInvitation, useRevokeInvitation } from '../../hooks/team/useTeam';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  ListGroup,
  ListRow,
  Notice,
  OfflineBanner,
  Sheet,
  showErrorToast,
  showToast,
  Spinner,
  useConfirm,
} from '../ui';
import { InvitationCode } from './InvitationCode';

interface InvitationSheetProps {
  invitation: Invitation;
  onClose: () => void;
}

export function InvitationSheet({ invitation, onClose }: InvitationSheetProps): ReactElement {
  const { t } = useTranslation('team');
  const { id, email } = invitation;
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const resendInvitation = useResendInvitation();
  const revokeInvitation = useRevokeInvitation();
  const areActionsDisabled = !isOnline || resendInvitation.isPending || revokeInvitation.isPending;

  function showResendResult({ isMailSent }: SentInvitation): void {
    if (isMailSent) showToast(t('invitation.resent'));
    else showErrorToast(t('notSent.description', { email }));
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('revoke.title'),
      message: t('revoke.message', { email }),
      confirmLabel: t('revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) revokeInvitation.mutate(id, { onError: showErrorToast });
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('invitation.title')} description={email}>
      <OfflineBanner className="rounded-xl" />
      {invitation.isExpired ? (
        <Notice
          variant="danger"
          icon="time-outline"
          title={t('invitation.expired')}
          message={t('invitation.expiredMessage')}
        />
      ) : (
        <InvitationCode invitation={invitation} />
      )}
      <ListGroup variant="plain">
        <ListRow
          icon="mail-outline"
          title={t('invitation.resend')}
          subtitle={t('invitation.resendHint')}
          trailing={resendInvitation.isPending && <Spinner />}
          disabled={areActionsDisabled}
          onPress={() =>
            resendInvitation.mutate(id, { onSuccess: showResendResult, onError: showErrorToast })
          }
        />
        <ListRow
          icon="close-circle-outline"
          tone="danger"
          title={t('revoke.action')}
          trailing={revokeInvitation.isPending && <Spinner />}
          disabled={areActionsDisabled}
          onPress={confirmRevocation}
        />
      </ListGroup>
    </Sheet>
  );
}
