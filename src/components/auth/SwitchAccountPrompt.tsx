import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckedInvitation } from '../../hooks/auth/useInvitationPreview';
import { useSignOut } from '../../hooks/settings/useSignOut';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { setPendingInvitationCode } from '../../stores/pendingInvitationStore';
import { Avatar, Button, FormBody, Notice, PageHeading } from '../ui';

interface SwitchAccountPromptProps {
  invitation: CheckedInvitation;
  onCancel: () => void;
}

export function SwitchAccountPrompt({
  invitation: { businessName, code, email },
  onCancel,
}: SwitchAccountPromptProps): ReactElement {
  const { t } = useTranslation('auth');
  const currentUser = useCurrentUser();
  const confirmSignOut = useSignOut(() => setPendingInvitationCode(code));
  // An email has one account, so signing out would not make this invitation acceptable.
  const isEmailTaken = email === currentUser.email;

  return (
    <FormBody
      footer={
        <>
          {!isEmailTaken && <Button label={t('switchAccount.submit')} onPress={confirmSignOut} />}
          <Button variant="secondary" label={t('switchAccount.cancel')} onPress={onCancel} />
        </>
      }
    >
      <PageHeading
        tile={<Avatar name={businessName} size={56} />}
        title={t('invitation.joinTitle', { businessName })}
        description={t('switchAccount.description', { email })}
      />
      <Notice
        variant="neutral"
        icon="person-circle-outline"
        title={t('switchAccount.currentAccount', { businessName: currentUser.business.name })}
        message={isEmailTaken ? t('switchAccount.emailTaken') : t('switchAccount.signOutFirst')}
      />
    </FormBody>
  );
}
