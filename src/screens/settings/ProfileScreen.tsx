import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { zUpdateCurrentUserRequest } from '../../api/generated/zod.gen';
import {
  Avatar,
  FormBody,
  FormTextField,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SubmitButton,
  Text,
  useUnsavedChangesGuard,
} from '../../components/ui';
import { useUpdateOwnName } from '../../hooks/settings/useAccountMutations';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormSubmit } from '../../hooks/useFormSubmit';

const formSchema = zUpdateCurrentUserRequest.pick({ name: true }).required();

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const user = useCurrentUser();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: user.name } });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const updateOwnName = useUpdateOwnName();
  const submission = useFormSubmit(form, ({ name }) =>
    updateOwnName.mutateAsync(name, { onSuccess: leaveScreen }),
  );

  return (
    <Screen header={<ScreenHeader title={t('profile')} />}>
      <OfflineBanner />
      <FormBody footer={<SubmitButton label={t('common:actions.save')} submission={submission} />}>
        <View className="items-center gap-3 py-2">
          <Avatar name={user.name} size={88} />
          <Text variant="secondary" tone="muted" className="text-center">
            {`${user.email} · ${t(`common:roles.${user.role}`)}`}
          </Text>
        </View>
        <FormTextField
          control={form.control}
          name="name"
          label={t('auth:name')}
          hint={t('auth:nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="done"
          onSubmitEditing={submission.submitForm}
        />
      </FormBody>
    </Screen>
  );
}
