import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { signIn, type SignInRequest } from '../../api/generated';
import { zSignInRequest } from '../../api/generated/zod.gen';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { CURRENT_PASSWORD_INPUT_PROPS } from '../../components/auth/inputProps';
import { UsernameField } from '../../components/auth/UsernameField';
import { Button, FormTextField, Notice } from '../../components/ui';
import { useAuthenticate } from '../../hooks/auth/useAuthenticate';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../navigation/types';
import { usePendingInvitationStore } from '../../stores/pendingInvitationStore';
import { useSessionStore } from '../../stores/sessionStore';
import { trimInput } from '../../utils/trimInput';

const formSchema = zSignInRequest.extend({ email: trimInput(zSignInRequest.shape.email) });

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const hasSessionExpired = useSessionStore((session) => session.hasExpired);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const authenticate = useAuthenticate<SignInRequest>(signIn);
  const submission = useFormSubmit(form, authenticate);
  const invitationCode = usePendingInvitationStore((invitation) => invitation.code);

  useEffect(() => {
    if (invitationCode !== null) navigation.navigate('AcceptInvitation', { code: invitationCode });
  }, [invitationCode, navigation]);

  return (
    <AuthLayout
      tagline={t('signIn.tagline')}
      submitLabel={t('signIn.submit')}
      submission={submission}
      link={{
        question: t('signIn.question'),
        label: t('signUp.submit'),
        onPress: () => navigation.replace('SignUp'),
      }}
    >
      {hasSessionExpired && (
        <Notice
          isAnnounced
          variant="neutral"
          icon="lock-closed-outline"
          title={t('signIn.sessionExpired')}
        />
      )}
      <UsernameField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('password')}
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
        {...CURRENT_PASSWORD_INPUT_PROPS}
      />
      <Button
        variant="link"
        size="small"
        label={t('signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        className="-my-2 self-end"
      />
    </AuthLayout>
  );
}
