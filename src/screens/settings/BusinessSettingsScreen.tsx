import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessFields } from '../../components/settings/BusinessFields';
import {
  FormBody,
  FormTextField,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../../components/ui';
import { useBusinessForm } from '../../hooks/settings/useBusinessForm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUpdateBusiness } from '../../hooks/useUpdateBusiness';

export function BusinessSettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const form = useBusinessForm(useCurrentUser().business);
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const updateBusiness = useUpdateBusiness();
  const submission = useFormSubmit(form, (values) =>
    updateBusiness.mutateAsync(values, { onSuccess: leaveScreen }),
  );

  return (
    <Screen header={<ScreenHeader title={t('business.title')} />}>
      <OfflineBanner />
      <FormBody footer={<SubmitButton label={t('common:actions.save')} submission={submission} />}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('auth:businessName')}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <BusinessFields control={form.control} />
      </FormBody>
    </Screen>
  );
}
