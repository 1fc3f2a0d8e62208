import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { acceptInvitation, type AcceptInvitationRequest } from '../../api/generated';
import { zAcceptInvitationRequest } from '../../api/generated/zod.gen';
import { useAuthenticate } from '../../hooks/auth/useAuthenticate';
import type { CheckedInvitation } from '../../hooks/auth/useInvitationPreview';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { Avatar, FormBody, FormTextField, PageHeading, SubmitButton } from '../ui';
import { NEXT_INPUT_PROPS } from './inputProps';
import { NewPasswordField } from './NewPasswordField';

const formSchema = zAcceptInvitationRequest.omit({ code: true });

export function AcceptInvitationForm({
  invitation,
}: {
  invitation: CheckedInvitation;
}): ReactElement {
  const { t } = useTranslation('auth');
  const { businessName, code, email } = invitation;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', password: '' },
  });
  const authenticate = useAuthenticate<AcceptInvitationRequest>(acceptInvitation);
  const submission = useFormSubmit(form, (values) => authenticate({ ...values, code }));

  return (
    <FormBody footer={<SubmitButton label={t('invitation.submit')} submission={submission} />}>
      <PageHeading
        tile={<Avatar name={businessName} size={56} />}
        title={t('invitation.joinTitle', { businessName })}
        description={t('invitation.joinDescription', { email })}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('name')}
        hint={t('nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => form.setFocus('password')}
        {...NEXT_INPUT_PROPS}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('invitation.password')}
        onSubmitEditing={submission.submitForm}
      />
    </FormBody>
  );
}
