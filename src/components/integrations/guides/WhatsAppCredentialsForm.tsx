import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zConnectWhatsAppRequest } from '../../../api/generated/zod.gen';
import { connectAndStoreChannel } from '../../../hooks/integrations/useChannels';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { FormTextField, GuideStep, useUnsavedChangesGuard } from '../../ui';
import { GuideLayout, OpenLinkButton, type GuideProps } from './GuideLayout';

const META_APPS_URL = 'https://developers.facebook.com/apps';
const SYSTEM_USERS_URL = 'https://business.facebook.com/latest/settings/system_users';
const WHATSAPP_MANAGER_URL = 'https://business.facebook.com/wa/manage/home';
const formSchema = zConnectWhatsAppRequest.omit({ kind: true });

export interface WhatsAppGuideProps extends GuideProps {
  /** Reports unsaved input to a parent that can close the guide without leaving its screen. */
  onDirtyChange?: (isDirty: boolean) => void;
}

export function WhatsAppCredentialsForm({
  onSubmitted,
  onDirtyChange,
}: WhatsAppGuideProps): ReactElement {
  const { t } = useTranslation('integrations');
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { phoneNumberId: '', businessAccountId: '', appSecret: '', accessToken: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    onSubmitted(await connectAndStoreChannel({ kind: 'whatsapp', ...values }));
  });
  const { isDirty } = form.formState;
  useUnsavedChangesGuard(isDirty);

  useEffect(() => {
    onDirtyChange?.(isDirty);
    return () => onDirtyChange?.(false);
  }, [isDirty, onDirtyChange]);

  const fieldProps = {
    control: form.control,
    hasPasteButton: true,
    autoComplete: 'off',
    returnKeyType: 'done',
  } as const;

  return (
    <GuideLayout
      kind="whatsapp"
      title={t('whatsapp.formTitle')}
      description={t('whatsapp.formDescription')}
      errorMessage={errorMessage}
      action={{ label: t('actions.connect'), isLoading: isSubmitting, onPress: submitForm }}
    >
      <GuideStep
        number={1}
        title={t('whatsapp.app.title')}
        description={t('whatsapp.app.description')}
      >
        <OpenLinkButton label={t('whatsapp.app.link')} url={META_APPS_URL} />
      </GuideStep>
      <GuideStep
        number={2}
        title={t('whatsapp.number.title')}
        description={t('whatsapp.number.description')}
      >
        <FormTextField
          {...fieldProps}
          name="phoneNumberId"
          label={t('whatsapp.number.phoneLabel')}
          keyboardType="number-pad"
        />
        <FormTextField
          {...fieldProps}
          name="businessAccountId"
          label={t('whatsapp.number.accountLabel')}
          keyboardType="number-pad"
        />
      </GuideStep>
      <GuideStep
        number={3}
        title={t('whatsapp.secret.title')}
        description={t('whatsapp.secret.description')}
      >
        <FormTextField {...fieldProps} name="appSecret" label={t('whatsapp.secret.label')} />
      </GuideStep>
      <GuideStep
        number={4}
        title={t('whatsapp.token.title')}
        description={t('whatsapp.token.description')}
      >
        <OpenLinkButton label={t('whatsapp.token.link')} url={SYSTEM_USERS_URL} />
        <FormTextField
          {...fieldProps}
          name="accessToken"
          label={t('whatsapp.token.label')}
          placeholder="EAA…"
        />
      </GuideStep>
      <GuideStep
        number={5}
        title={t('whatsapp.publish.title')}
        description={t('whatsapp.publish.description')}
      >
        <OpenLinkButton label={t('whatsapp.publish.link')} url={WHATSAPP_MANAGER_URL} />
      </GuideStep>
    </GuideLayout>
  );
}
