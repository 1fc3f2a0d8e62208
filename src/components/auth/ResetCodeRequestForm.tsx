import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zResetCodeRequest } from '../../api/generated/zod.gen';
import { useRequestResetCode } from '../../hooks/auth/useRequestResetCode';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { trimInput } from '../../utils/trimInput';
import { FormBody, FormTextField, IconTile, PageHeading, SubmitButton } from '../ui';
import { EMAIL_INPUT_PROPS } from './inputProps';

const formSchema = zResetCodeRequest.extend({ email: trimInput(zResetCodeRequest.shape.email) });

interface ResetCodeRequestFormProps {
  initialEmail: string;
  onRequested: (email: string) => void;
}

export function ResetCodeRequestForm({
  initialEmail,
  onRequested,
}: ResetCodeRequestFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const requestResetCode = useRequestResetCode();
  const submission = useFormSubmit(form, async ({ email }) => {
    await requestResetCode.mutateAsync(email);
    onRequested(email);
  });

  return (
    <FormBody footer={<SubmitButton label={t('reset.sendCode')} submission={submission} />}>
      <PageHeading
        tile={<IconTile icon="key-outline" variant="accent" size={56} />}
        title={t('reset.title')}
        description={t('reset.description')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
        {...EMAIL_INPUT_PROPS}
      />
    </FormBody>
  );
}
