import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resetPassword, type ResetPasswordRequest } from '../../api/generated';
import { zResetPasswordRequest } from '../../api/generated/zod.gen';
import { useAuthenticate } from '../../hooks/auth/useAuthenticate';
import { useRequestResetCode } from '../../hooks/auth/useRequestResetCode';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import {
  Button,
  FormBody,
  FormTextField,
  IconTile,
  PageHeading,
  showErrorToast,
  showToast,
  SubmitButton,
} from '../ui';
import { NewPasswordField } from './NewPasswordField';

export function ResetPasswordForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(zResetPasswordRequest),
    defaultValues: { email, code: '', password: '' },
  });
  const authenticate = useAuthenticate<ResetPasswordRequest>(resetPassword);
  const submission = useFormSubmit(form, authenticate);
  const requestResetCode = useRequestResetCode();

  function resendCode(): void {
    requestResetCode.mutate(email, {
      onSuccess: () => showToast(t('reset.codeResent')),
      onError: showErrorToast,
    });
  }

  return (
    <FormBody footer={<SubmitButton label={t('reset.submit')} submission={submission} />}>
      <PageHeading
        tile={<IconTile icon="mail-unread-outline" variant="accent" size={56} />}
        title={t('reset.sentTitle')}
        description={t('reset.sentDescription', { email })}
      />
      <View className="gap-1">
        <FormTextField
          control={form.control}
          name="code"
          label={t('reset.code')}
          hasPasteButton
          autoComplete="one-time-code"
          keyboardType="number-pad"
        />
        <Button
          variant="link"
          size="small"
          icon="refresh"
          label={t('reset.resendCode')}
          isLoading={requestResetCode.isPending}
          onPress={resendCode}
          className="-mb-2 self-start"
        />
      </View>
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('newPassword')}
        onSubmitEditing={submission.submitForm}
      />
    </FormBody>
  );
}
