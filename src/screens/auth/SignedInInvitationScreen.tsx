import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { SwitchAccountPrompt } from '../../components/auth/SwitchAccountPrompt';
import { EmptyState, QueryContent, Screen, ScreenHeader } from '../../components/ui';
import { useInvitationPreview } from '../../hooks/auth/useInvitationPreview';
import type { RootScreenProps } from '../../navigation/types';

/** What an invitation link opens while an account is signed in. */
export function SignedInInvitationScreen({
  navigation,
  route,
}: RootScreenProps<'AcceptInvitation'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const code = route.params?.code ?? '';
  const previewQuery = useInvitationPreview(code);
  const hasNoInvitation = code === '' || hasErrorCode(previewQuery.error, 'invalid_invitation');

  // A link that starts the app during onboarding makes this the only screen in the stack.
  function leaveScreen(): void {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('Onboarding');
    }
  }

  // A member who opens the link that they have already used continues to the app.
  const skipScreen = useEffectEvent(leaveScreen);
  useEffect(() => {
    if (hasNoInvitation) skipScreen();
  }, [hasNoInvitation]);

  if (hasNoInvitation) return <Screen />;
  return (
    <Screen header={<ScreenHeader leading="close" onLeadingPress={leaveScreen} />}>
      {hasErrorCode(previewQuery.error, 'invitation_expired') ? (
        <EmptyState
          icon="time"
          variant="neutral"
          title={t('invitation.title')}
          message={getErrorMessage(previewQuery.error)}
          action={{ label: t('common:actions.done'), onPress: leaveScreen }}
        />
      ) : (
        <QueryContent query={previewQuery}>
          {(invitation) => <SwitchAccountPrompt invitation={invitation} onCancel={leaveScreen} />}
        </QueryContent>
      )}
    </Screen>
  );
}
