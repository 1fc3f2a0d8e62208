import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Customer } from '../../api/generated';
import { ContactFields } from '../../components/customers/ContactFields';
import {
  customerFormSchema,
  getCustomerChanges,
  toFormValues,
} from '../../components/customers/customerForm';
import { TagsField } from '../../components/customers/TagsField';
import {
  FormBody,
  FormTextField,
  OfflineBanner,
  QueryContent,
  Screen,
  ScreenHeader,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../../components/ui';
import { useCustomer } from '../../hooks/customers/useCustomer';
import { useUpdateCustomer } from '../../hooks/customers/useCustomerMutations';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../navigation/types';

function CustomerEditor({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const updateCustomer = useUpdateCustomer(customer.id);
  const [initialValues] = useState(() => toFormValues(customer));
  const form = useForm({ resolver: zodResolver(customerFormSchema), defaultValues: initialValues });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async (values) => {
    await updateCustomer.mutateAsync(getCustomerChanges(initialValues, values));
    leaveScreen();
  });

  return (
    <FormBody footer={<SubmitButton label={t('common:actions.save')} submission={submission} />}>
      <FormProvider {...form}>
        <ContactFields />
        <FormTextField
          control={form.control}
          name="notes"
          label={t('fields.notes')}
          placeholder={t('fields.notesPlaceholder')}
          hint={t('fields.notesHint')}
          multiline
        />
        <TagsField />
      </FormProvider>
    </FormBody>
  );
}

export function CustomerEditorScreen({ route }: RootScreenProps<'CustomerEditor'>): ReactElement {
  const { t } = useTranslation('customers');
  const query = useCustomer(route.params.customerId);
  return (
    <Screen header={<ScreenHeader title={t('editor.title')} leading="close" />}>
      <OfflineBanner />
      <QueryContent query={query}>
        {(customer) => <CustomerEditor customer={customer} />}
      </QueryContent>
    </Screen>
  );
}
