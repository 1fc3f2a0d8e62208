import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zPreviewInvitationRequest } from '../../api/generated/zod.gen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { FormBody, FormTextField, IconTile, PageHeading, SubmitButton } from '../ui';

interface InvitationCodeFormProps {
  /** The code of an invitation link. It is submitted at once. */
  linkedCode?: string;
  onSubmit: (code: string) => Promise<unknown>;
}

export function InvitationCodeForm({
  linkedCode,
  onSubmit,
}: InvitationCodeFormProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const form = useForm({
    resolver: zodResolver(zPreviewInvitationRequest),
    defaultValues: { code: '' },
  });
  const submission = useFormSubmit(form, ({ code }) => onSubmit(code));

  const submitCode = useEffectEvent((code: string) => {
    form.setValue('code', code);
    submission.submitForm();
  });

  useEffect(() => {
    if (linkedCode) submitCode(linkedCode);
  }, [linkedCode]);

  return (
    <FormBody
      footer={<SubmitButton label={t('common:actions.continue')} submission={submission} />}
    >
      <PageHeading
        tile={<IconTile icon="people-outline" variant="accent" size={56} />}
        title={t('invitation.title')}
        description={t('invitation.description')}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t('invitation.code')}
        placeholder="XXXXX-XXXXX"
        hasPasteButton
        autoCapitalize="characters"
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
    </FormBody>
  );
}
