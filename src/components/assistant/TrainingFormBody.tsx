import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, FormBody, FormError, OfflineBanner } from '../ui';

/** The fields of a training form above its Save button, which is disabled offline. */
export function TrainingFormBody({
  submitForm,
  isSubmitting,
  errorMessage,
  children,
}: PropsWithChildren<FormSubmit>): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const isOnline = useIsOnline();
  return (
    <>
      <OfflineBanner message={t('offline')} />
      <FormBody
        footer={
          <>
            <FormError message={errorMessage} />
            <Button
              label={t('common:actions.save')}
              isLoading={isSubmitting}
              disabled={!isOnline}
              onPress={submitForm}
            />
          </>
        }
      >
        {children}
      </FormBody>
    </>
  );
}
