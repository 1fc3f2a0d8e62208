import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CreateInvitationRequest } from '../../api/generated';
import { zCreateInvitationRequest } from '../../api/generated/zod.gen';
import { EMAIL_INPUT_PROPS } from '../../components/auth/inputProps';
import { InvitationCode } from '../../components/team/InvitationCode';
import { RolePicker } from '../../components/team/RolePicker';
import {
  Button,
  FormBody,
  FormScreen,
  FormTextField,
  IconTile,
  OfflineBanner,
  PageHeading,
  Screen,
  ScreenHeader,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../../components/ui';
import { useCreateInvitation } from '../../hooks/team/useTeam';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { trimInput } from '../../utils/trimInput';

const formSchema = zCreateInvitationRequest.extend({
  email: trimInput(zCreateInvitationRequest.shape.email),
});

export function InviteMemberScreen(): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const form = useForm<CreateInvitationRequest>({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', role: 'staff' },
  });
  const createInvitation = useCreateInvitation();
  const submission = useFormSubmit(form, createInvitation.mutateAsync);
  const { leaveScreen } = useUnsavedChangesGuard(
    form.formState.isDirty && !createInvitation.isSuccess,
  );

  if (createInvitation.isSuccess) {
    const { invitation, isMailSent } = createInvitation.data;
    const outcome = isMailSent ? 'sent' : 'notSent';
    return (
      <FormScreen
        header={<ScreenHeader leading="close" />}
        footer={<Button label={t('common:actions.done')} onPress={leaveScreen} />}
      >
        <PageHeading
          tile={
            <IconTile
              icon={isMailSent ? 'checkmark' : 'share-outline'}
              variant={isMailSent ? 'success' : 'accent'}
              size={56}
            />
          }
          title={t(`${outcome}.title`)}
          description={t(`${outcome}.description`, { email: invitation.email })}
        />
        <InvitationCode invitation={invitation} />
      </FormScreen>
    );
  }

  return (
    <Screen header={<ScreenHeader leading="close" title={t('invite.title')} />}>
      <OfflineBanner />
      <FormBody footer={<SubmitButton label={t('invite.submit')} submission={submission} />}>
        <FormTextField
          control={form.control}
          name="email"
          label={t('invite.email')}
          hint={t('invite.emailHint')}
          returnKeyType="done"
          {...EMAIL_INPUT_PROPS}
          autoComplete="off"
        />
        <Controller
          control={form.control}
          name="role"
          render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
        />
      </FormBody>
    </Screen>
  );
}
