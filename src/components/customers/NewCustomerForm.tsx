import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Customer } from '../../api/generated';
import { zNewCustomer } from '../../api/generated/zod.gen';
import { useCreateCustomer } from '../../hooks/customers/useCustomerMutations';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { isPhoneSearch } from '../../utils/isPhoneSearch';
import {
  Button,
  FormBody,
  SectionLabel,
  SubmitButton,
  useConfirmDiscard,
  useUnsavedChangesGuard,
} from '../ui';
import { ContactFields } from './ContactFields';

interface NewCustomerFormProps {
  /** What was searched for. It fills the name, or the phone if it is a number. */
  search: string;
  onCreated: (customer: Customer) => void;
  onCancel: () => void;
}

export function NewCustomerForm({
  search,
  onCreated,
  onCancel,
}: NewCustomerFormProps): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const createCustomer = useCreateCustomer();
  const form = useForm({
    resolver: zodResolver(zNewCustomer),
    defaultValues: isPhoneSearch(search)
      ? { name: '', phone: search }
      : { name: search, phone: '' },
  });
  const submission = useFormSubmit(form, async (values) =>
    onCreated(await createCustomer.mutateAsync(values)),
  );
  const { isDirty } = form.formState;
  const confirmDiscard = useConfirmDiscard();
  const isFocused = useIsFocused();

  async function cancelForm(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onCancel();
  }

  useUnsavedChangesGuard(isDirty);
  useHardwareBack(() => void cancelForm(), isFocused);

  return (
    <FormBody footer={<SubmitButton label={t('picker.addCustomer')} submission={submission} />}>
      <SectionLabel
        label={t('picker.newCustomer')}
        className="-my-2"
        trailing={
          <Button
            variant="link"
            size="small"
            label={t('common:actions.cancel')}
            onPress={cancelForm}
          />
        }
      />
      <FormProvider {...form}>
        <ContactFields />
      </FormProvider>
    </FormBody>
  );
}
