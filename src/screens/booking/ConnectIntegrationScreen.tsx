import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zConnectExternalIntegrationRequest } from '../../api/generated/zod.gen';
import { ProviderTile } from '../../components/booking/providers/ProviderTile';
import {
  FormBody,
  FormTextField,
  GuideStep,
  OfflineBanner,
  PageHeading,
  Screen,
  ScreenHeader,
  showToast,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../../components/ui';
import { useConnectIntegration, useIntegrations } from '../../hooks/booking/useIntegrations';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../navigation/types';
import { triggerHaptic } from '../../utils/haptics';
import { trimInput } from '../../utils/trimInput';

const formSchema = zConnectExternalIntegrationRequest.extend({
  baseUrl: trimInput(zConnectExternalIntegrationRequest.shape.baseUrl),
  apiKey: trimInput(zConnectExternalIntegrationRequest.shape.apiKey),
});

export function ConnectIntegrationScreen({
  route,
}: RootScreenProps<'ConnectIntegration'>): ReactElement {
  const { t } = useTranslation(['booking', 'integrations']);
  const { provider } = route.params;
  const name = t(`providers.${provider}.name`);
  const previousIntegration = useIntegrations().data?.find(
    (integration) => integration.provider === provider,
  );
  const mutation = useConnectIntegration();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { provider, baseUrl: previousIntegration?.baseUrl ?? '', apiKey: '' },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  const submission = useFormSubmit(form, async (values) => {
    await mutation.mutateAsync(values);
    triggerHaptic('success');
    showToast(t('integration.connected', { name }));
    leaveScreen();
  });

  return (
    <Screen header={<ScreenHeader />}>
      <OfflineBanner />
      <FormBody
        footer={<SubmitButton label={t('integrations:actions.connect')} submission={submission} />}
      >
        <PageHeading
          tile={<ProviderTile provider={provider} size={56} />}
          title={t('connect.title', { name })}
          description={t(`connect.${provider}.description`)}
        />
        <GuideStep
          number={1}
          title={t('connect.addressTitle')}
          description={t('connect.addressDescription', { name })}
        >
          <FormTextField
            control={form.control}
            name="baseUrl"
            accessibilityLabel={t('connect.addressLabel')}
            placeholder="https://"
            hasPasteButton
            inputMode="url"
            autoComplete="url"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('apiKey')}
          />
        </GuideStep>
        <GuideStep
          number={2}
          title={t(`connect.${provider}.prepareTitle`)}
          description={t(`connect.${provider}.prepareDescription`)}
        />
        <GuideStep
          number={3}
          title={t(`connect.${provider}.createKeyTitle`)}
          description={t(`connect.${provider}.createKeyDescription`)}
        />
        <GuideStep
          number={4}
          title={t('connect.keyTitle')}
          description={t('connect.keyDescription')}
        >
          <FormTextField
            control={form.control}
            name="apiKey"
            accessibilityLabel={t('connect.keyLabel')}
            hasPasteButton
            autoComplete="off"
            returnKeyType="go"
            onSubmitEditing={submission.submitForm}
          />
        </GuideStep>
      </FormBody>
    </Screen>
  );
}
