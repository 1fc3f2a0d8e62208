import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Business } from '../../api/generated';
import { zReplyLanguage } from '../../api/generated/zod.gen';
import { useBusinessForm, type BusinessFormValues } from '../../hooks/settings/useBusinessForm';
import { useSignOut } from '../../hooks/settings/useSignOut';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUpdateBusiness } from '../../hooks/useUpdateBusiness';
import { BusinessFields } from '../settings/BusinessFields';
import { FormBody, IconButton, PageHeading, SubmitButton } from '../ui';
import { OnboardingLayout } from './OnboardingLayout';

/** Until this step has been saved, the time zone and language are the phone's. */
function getInitialValues(business: Business): BusinessFormValues {
  if (business.onboardingStep !== 'business') return business;
  return {
    name: business.name,
    type: 'salon',
    timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    defaultLanguage: zReplyLanguage
      .catch(business.defaultLanguage)
      .parse(getLocales()[0].languageCode),
  };
}

export function BusinessStep({ onComplete }: { onComplete: () => void }): ReactElement {
  const { t } = useTranslation(['onboarding', 'settings', 'common']);
  const { business } = useCurrentUser();
  const confirmSignOut = useSignOut();
  const updateBusiness = useUpdateBusiness();
  const form = useBusinessForm(getInitialValues(business));
  const submission = useFormSubmit(form, async (values) => {
    await updateBusiness.mutateAsync({ ...values, onboardingStep: 'channel' });
    onComplete();
  });

  return (
    <OnboardingLayout
      stepNumber={1}
      headerAction={
        <IconButton
          icon="log-out-outline"
          tone="muted"
          accessibilityLabel={t('settings:signOut.action')}
          onPress={confirmSignOut}
        />
      }
    >
      <FormBody
        footer={<SubmitButton label={t('common:actions.continue')} submission={submission} />}
      >
        <PageHeading
          title={t('business.title')}
          description={t('business.description', { businessName: business.name })}
        />
        <BusinessFields control={form.control} />
      </FormBody>
    </OnboardingLayout>
  );
}
