import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormSubmit } from '../../hooks/useFormSubmit';
import { FormBody, OfflineBanner, SubmitButton } from '../ui';

/** The fields of a training form above its Save button, which is disabled offline. */
export function TrainingFormBody({
  submission,
  children,
}: PropsWithChildren<{ submission: FormSubmit }>): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  return (
    <>
      <OfflineBanner message={t('offline')} />
      <FormBody footer={<SubmitButton label={t('common:actions.save')} submission={submission} />}>
        {children}
      </FormBody>
    </>
  );
}
