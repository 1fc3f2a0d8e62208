import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { zDeleteAccountRequest } from '../../api/generated/zod.gen';
import { CURRENT_PASSWORD_INPUT_PROPS } from '../../components/auth/inputProps';
import {
  Card,
  FormBody,
  FormTextField,
  Icon,
  IconTile,
  OfflineBanner,
  PageHeading,
  Screen,
  ScreenHeader,
  showToast,
  SubmitButton,
  Text,
  useConfirm,
} from '../../components/ui';
import { useDeleteAccount } from '../../hooks/settings/useAccountMutations';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormSubmit } from '../../hooks/useFormSubmit';

const CONSEQUENCES = [
  { key: 'connections', icon: 'unlink-outline' },
  { key: 'team', icon: 'people-outline' },
  { key: 'data', icon: 'trash-outline' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const businessName = useCurrentUser().business.name;
  const form = useForm({
    resolver: zodResolver(zDeleteAccountRequest),
    defaultValues: { password: '' },
  });
  const requestConfirmation = useConfirm();
  const deleteAccount = useDeleteAccount();
  const submission = useFormSubmit(form, async (values) => {
    const isConfirmed = await requestConfirmation({
      title: t('deleteAccount.confirmTitle', { businessName }),
      message: t('deleteAccount.confirmMessage'),
      confirmLabel: t('deleteAccount.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount.mutateAsync(values);
    showToast(t('deleteAccount.done'));
  });

  return (
    <Screen header={<ScreenHeader />}>
      <OfflineBanner />
      <FormBody
        footer={
          <SubmitButton
            variant="danger"
            label={t('deleteAccount.submit')}
            submission={submission}
          />
        }
      >
        <PageHeading
          tile={<IconTile icon="warning-outline" variant="danger" size={56} />}
          title={t('deleteAccount.title')}
          description={t('deleteAccount.description', { businessName })}
        />
        <Card className="gap-3.5 py-4">
          {CONSEQUENCES.map(({ key, icon }) => (
            <View key={key} className="flex-row gap-3">
              <Icon name={icon} size={20} tone="danger" />
              <Text variant="secondary" className="flex-1">
                {t(`deleteAccount.consequences.${key}`)}
              </Text>
            </View>
          ))}
        </Card>
        <FormTextField
          control={form.control}
          name="password"
          label={t('deleteAccount.password')}
          returnKeyType="done"
          {...CURRENT_PASSWORD_INPUT_PROPS}
        />
      </FormBody>
    </Screen>
  );
}
