import { clearInitialURL } from 'expo-linking';
import { useEffect, type ReactElement } from 'react';

import { AcceptInvitationForm } from '../../components/auth/AcceptInvitationForm';
import { InvitationCodeForm } from '../../components/auth/InvitationCodeForm';
import { OfflineBanner, Screen, ScreenHeader } from '../../components/ui';
import { useCheckInvitationCode } from '../../hooks/auth/useInvitationPreview';
import type { RootScreenProps } from '../../navigation/types';
import { setPendingInvitationCode } from '../../stores/pendingInvitationStore';

export function AcceptInvitationScreen({
  navigation,
  route,
}: RootScreenProps<'AcceptInvitation'>): ReactElement {
  const preview = useCheckInvitationCode();

  // Otherwise the navigator of the next session would open this invitation again.
  useEffect(() => {
    clearInitialURL();
    setPendingInvitationCode(null);
  }, []);

  // A link that starts the app makes this the only screen in the stack.
  function leaveScreen(): void {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('SignIn');
    }
  }

  return (
    <Screen header={<ScreenHeader onLeadingPress={leaveScreen} />}>
      <OfflineBanner />
      {preview.data ? (
        <AcceptInvitationForm invitation={preview.data} />
      ) : (
        <InvitationCodeForm linkedCode={route.params?.code} onSubmit={preview.mutateAsync} />
      )}
    </Screen>
  );
}
