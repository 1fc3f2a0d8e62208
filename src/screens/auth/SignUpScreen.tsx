import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { signUp, type SignUpRequest } from '../../api/generated';
import { zSignUpRequest } from '../../api/generated/zod.gen';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { NEXT_INPUT_PROPS } from '../../components/auth/inputProps';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { UsernameField } from '../../components/auth/UsernameField';
import { FormTextField } from '../../components/ui';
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
  const submission = useFormSubmit(form, authenticate);

  return (
    <AuthLayout
      tagline={t('signUp.tagline')}
      submitLabel={t('signUp.submit')}
      submission={submission}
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
      <UsernameField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('password')}
        onSubmitEditing={submission.submitForm}
      />
    </AuthLayout>
  );
}
