import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ResetCodeRequestForm } from '../../components/auth/ResetCodeRequestForm';
import { ResetPasswordForm } from '../../components/auth/ResetPasswordForm';
import { OfflineBanner, Screen, ScreenHeader } from '../../components/ui';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { RootScreenProps } from '../../navigation/types';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactElement {
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  function goBack(): void {
    if (isCodeSent) {
      setIsCodeSent(false);
    } else {
      navigation.popTo('SignIn');
    }
  }

  useHardwareBack(goBack, useIsFocused());

  return (
    <Screen header={<ScreenHeader onLeadingPress={goBack} />}>
      <OfflineBanner />
      {isCodeSent ? (
        <ResetPasswordForm email={email} />
      ) : (
        <ResetCodeRequestForm initialEmail={email} onRequested={showCodeStep} />
      )}
    </Screen>
  );
}
