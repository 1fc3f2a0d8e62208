import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { signIn, type SignInRequest } from '../../api/generated';
import { zSignInRequest } from '../../api/generated/zod.gen';
import { AuthLayout } from '../../components/auth/AuthLayout';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  USERNAME_INPUT_PROPS,
} from '../../components/auth/inputProps';
import { Button, FormError, FormTextField, Notice } from '../../components/ui';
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
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, authenticate);
  const invitationCode = usePendingInvitationStore((invitation) => invitation.code);

  useEffect(() => {
    if (invitationCode !== null) navigation.navigate('AcceptInvitation', { code: invitationCode });
  }, [invitationCode, navigation]);

  return (
    <AuthLayout
      tagline={t('signIn.tagline')}
      link={{
        question: t('signIn.question'),
        label: t('signUp.submit'),
        onPress: () => navigation.replace('SignUp'),
      }}
    >
      {hasSessionExpired && (
        <Notice variant="neutral" icon="lock-closed-outline" title={t('signIn.sessionExpired')} />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        onSubmitEditing={() => form.setFocus('password')}
        {...USERNAME_INPUT_PROPS}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('password')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
        {...CURRENT_PASSWORD_INPUT_PROPS}
      />
      <Button
        variant="link"
        size="small"
        label={t('signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        className="-my-2 self-end"
      />
      <FormError message={errorMessage} />
      <Button
        label={t('signIn.submit')}
        isLoading={isSubmitting}
        onPress={submitForm}
        className="mt-1"
      />
    </AuthLayout>
  );
}
