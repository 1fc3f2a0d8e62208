import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ServiceSuggestion, WeeklyHours } from '../../../api/generated';
import { useSetUpCalendar } from '../../../hooks/booking/useSetUpCalendar';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { toggleItem } from '../../../utils/toggleItem';
import {
  FieldMessage,
  FormBody,
  FormTextField,
  OptionCard,
  PageHeading,
  Section,
  showToast,
  useUnsavedChangesGuard,
  WeeklyHoursEditor,
} from '../../ui';
import { SubmitFooter } from '../SubmitFooter';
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
  const { formatDuration } = useFormatters();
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
  useUnsavedChangesGuard(form.formState.isDirty);

  const formSubmit = useFormSubmit(form, async ({ serviceNames, ...specialist }) => {
    onStart();
    await mutation.mutateAsync({
      specialist,
      services: suggestions.filter(({ name }) => serviceNames.includes(name)),
    });
    showToast(t('setup.done'));
    onDone();
  });

  return (
    <FormBody className="gap-6" footer={<SubmitFooter label={t('setup.submit')} {...formSubmit} />}>
      <PageHeading title={t('setup.title')} description={t('setup.description')} />
      <Section label={t('setup.services')} className="gap-2.5">
        {suggestions.map(({ name, durationMinutes }) => (
          <OptionCard
            key={name}
            role="checkbox"
            title={name}
            subtitle={formatDuration(durationMinutes)}
            isSelected={servicesField.value.includes(name)}
            onPress={() => servicesField.onChange(toggleItem(servicesField.value, name))}
          />
        ))}
        <FieldMessage tone="muted" message={t('setup.servicesHint')} />
      </Section>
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
