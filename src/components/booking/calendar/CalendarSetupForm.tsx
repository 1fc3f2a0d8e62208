import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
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
  WeeklyHoursEditor,
} from '../../ui';
import { MultiSelectChips } from '../MultiSelectChips';
import { setupFormSchema } from './calendarForms';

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
  const { field: servicesField } = useController({ control: form.control, name: 'serviceNames' });
  const { field: hoursField } = useController({ control: form.control, name: 'workingHours' });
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
      <View className="gap-1">
        <MultiSelectChips
          label={t('setup.services')}
          options={serviceOptions}
          value={servicesField.value}
          onChange={servicesField.onChange}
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
      <Section label={t('specialists.hours')}>
        <WeeklyHoursEditor
          value={hoursField.value}
          onChange={hoursField.onChange}
          closedLabel={t('specialists.dayOff')}
        />
      </Section>
    </FormBody>
  );
}
