import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zChangePasswordRequest } from '../../api/generated/zod.gen';
import { CURRENT_PASSWORD_INPUT_PROPS, NEXT_INPUT_PROPS } from '../../components/auth/inputProps';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import {
  FormBody,
  FormTextField,
  IconTile,
  OfflineBanner,
  PageHeading,
  Screen,
  ScreenHeader,
  showToast,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../../components/ui';
import { useChangePassword } from '../../hooks/settings/useAccountMutations';
import { useFormSubmit } from '../../hooks/useFormSubmit';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const form = useForm({
    resolver: zodResolver(zChangePasswordRequest),
    defaultValues: { password: '', newPassword: '' },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const changePassword = useChangePassword();
  const submission = useFormSubmit(form, async (values) => {
    await changePassword.mutateAsync(values, { onSuccess: leaveScreen });
    showToast(t('password.changed'));
  });

  return (
    <Screen header={<ScreenHeader />}>
      <OfflineBanner />
      <FormBody footer={<SubmitButton label={t('password.submit')} submission={submission} />}>
        <PageHeading
          tile={<IconTile icon="key-outline" variant="accent" size={56} />}
          title={t('password.title')}
          description={t('password.description')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('password.current')}
          onSubmitEditing={() => form.setFocus('newPassword')}
          {...CURRENT_PASSWORD_INPUT_PROPS}
          {...NEXT_INPUT_PROPS}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t('auth:newPassword')}
          onSubmitEditing={submission.submitForm}
        />
      </FormBody>
    </Screen>
  );
}
