import { useState, type ReactElement } from 'react';

import { ResetCodeRequestForm } from '../../components/auth/ResetCodeRequestForm';
import { ResetPasswordForm } from '../../components/auth/ResetPasswordForm';
import { OfflineBanner, Screen, ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactElement {
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  return (
    <Screen header={<ScreenHeader onLeadingPress={() => navigation.popTo('SignIn')} />}>
      <OfflineBanner />
      {recipientEmail === null ? (
        <ResetCodeRequestForm initialEmail={route.params?.email} onRequested={setRecipientEmail} />
      ) : (
        <ResetPasswordForm email={recipientEmail} />
      )}
    </Screen>
  );
}
