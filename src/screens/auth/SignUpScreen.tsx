import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { signUp, type SignUpRequest } from '../../api/generated';
import { zSignUpRequest } from '../../api/generated/zod.gen';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { NEXT_INPUT_PROPS, USERNAME_INPUT_PROPS } from '../../components/auth/inputProps';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { Button, FormError, FormTextField } from '../../components/ui';
import { useAuthenticate } from '../../hooks/auth/useAuthenticate';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../navigation/types';
import { trimInput } from '../../utils/trimInput';

const formSchema = zSignUpRequest.extend({
  businessName: trimInput(zSignUpRequest.shape.businessName),
  email: trimInput(zSignUpRequest.shape.email),
});

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { businessName: '', email: '', password: '' },
  });
  const authenticate = useAuthenticate<SignUpRequest>(signUp);
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, authenticate);

  return (
    <AuthLayout
      tagline={t('signUp.tagline')}
      link={{
        question: t('signUp.question'),
        label: t('signIn.submit'),
        onPress: () => navigation.replace('SignIn'),
      }}
    >
      <FormTextField
        control={form.control}
        name="businessName"
        label={t('businessName')}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        onSubmitEditing={() => form.setFocus('email')}
        {...NEXT_INPUT_PROPS}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        onSubmitEditing={() => form.setFocus('password')}
        {...USERNAME_INPUT_PROPS}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('password')}
        onSubmitEditing={submitForm}
      />
      <FormError message={errorMessage} />
      <Button
        label={t('signUp.submit')}
        isLoading={isSubmitting}
        onPress={submitForm}
        className="mt-2"
      />
    </AuthLayout>
  );
}
