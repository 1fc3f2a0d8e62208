import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ServiceSuggestion, WeeklyHours } from '../../../api/generated';
import { useSetUpCalendar } from '../../../hooks/booking/useSetUpCalendar';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  FieldMessage,
  FormBody,
  FormTextField,
  PageHeading,
  Section,
  showToast,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../../ui';
import { setupFormSchema } from './calendarForms';
import { MultiSelectField } from './MultiSelectField';
import { WorkingHoursField } from './WorkingHoursField';

interface CalendarSetupFormProps {
  suggestions: ServiceSuggestion[];
  defaultWorkingHours: WeeklyHours;
  onStart: () => void;
  onDone: () => void;
}

export function CalendarSetupForm({
  suggestions,
  defaultWorkingHours,
  onStart,
  onDone,
}: CalendarSetupFormProps): ReactElement {
  const { t } = useTranslation('booking');
  const currentUser = useCurrentUser();
  const mutation = useSetUpCalendar();
  const form = useForm({
    resolver: zodResolver(setupFormSchema),
    defaultValues: {
      name: currentUser.name,
      workingHours: defaultWorkingHours,
      serviceNames: suggestions.map(({ name }) => name),
    },
  });
  const serviceOptions = suggestions.map(({ name }) => ({ id: name, name }));
  useUnsavedChangesGuard(form.formState.isDirty);

  const submission = useFormSubmit(form, async ({ serviceNames, ...specialist }) => {
    onStart();
    await mutation.mutateAsync({
      specialist,
      services: suggestions.filter(({ name }) => serviceNames.includes(name)),
    });
    showToast(t('setup.done'));
    onDone();
  });

  return (
    <FormBody
      className="gap-6"
      footer={<SubmitButton label={t('setup.submit')} submission={submission} />}
    >
      <PageHeading title={t('setup.title')} description={t('setup.description')} />
      <FormProvider {...form}>
        <View className="gap-1">
          <MultiSelectField
            name="serviceNames"
            label={t('setup.services')}
            options={serviceOptions}
          />
          <FieldMessage tone="muted" message={t('setup.servicesHint')} />
        </View>
        <Section label={t('setup.specialist')}>
          <FormTextField
            control={form.control}
            name="name"
            accessibilityLabel={t('setup.specialist')}
            hint={t('setup.specialistHint')}
            autoCapitalize="words"
            returnKeyType="done"
          />
        </Section>
        <WorkingHoursField />
      </FormProvider>
    </FormBody>
  );
}
