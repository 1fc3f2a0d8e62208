import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Service, Specialist } from '../../api/generated';
import { specialistFormSchema } from '../../components/booking/calendar/calendarForms';
import { CatalogLoader } from '../../components/booking/calendar/CatalogLoader';
import { DeleteButton } from '../../components/booking/calendar/DeleteButton';
import { EditorHeader } from '../../components/booking/calendar/EditorHeader';
import { MultiSelectChips } from '../../components/booking/MultiSelectChips';
import { SubmitFooter } from '../../components/booking/SubmitFooter';
import {
  FormScreen,
  FormTextField,
  Section,
  useUnsavedChangesGuard,
  WeeklyHoursEditor,
} from '../../components/ui';
import { useBookingSettings } from '../../hooks/booking/useCalendar';
import { useDeleteSpecialist, useSaveSpecialist } from '../../hooks/booking/useCalendarMutations';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../navigation/types';

function SpecialistForm({
  specialist,
  services,
}: {
  specialist?: Specialist;
  services: Service[];
}): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const { data: settings } = useBookingSettings();
  const saveMutation = useSaveSpecialist(specialist?.id);
  const deleteMutation = useDeleteSpecialist();
  const form = useForm({
    resolver: zodResolver(specialistFormSchema),
    defaultValues: {
      name: specialist?.name ?? '',
      serviceIds: specialist?.serviceIds ?? services.map(({ id }) => id),
      workingHours: specialist?.workingHours ?? settings?.defaultWorkingHours ?? [],
    },
  });
  const { field: servicesField } = useController({ control: form.control, name: 'serviceIds' });
  const { field: hoursField } = useController({ control: form.control, name: 'workingHours' });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  const formSubmit = useFormSubmit(form, async (values) => {
    await saveMutation.mutateAsync(values);
    leaveScreen();
  });

  const deleteButton = specialist && (
    <DeleteButton
      item={specialist}
      consequence={t('specialists.deleteMessage')}
      mutation={deleteMutation}
      onDeleted={leaveScreen}
    />
  );
  return (
    <FormScreen
      header={
        <EditorHeader
          title={specialist ? t('specialists.editTitle') : t('specialists.newTitle')}
          trailing={deleteButton}
        />
      }
      footer={<SubmitFooter label={t('common:actions.save')} {...formSubmit} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('calendar.name')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <MultiSelectChips
        label={t('services.title')}
        options={services}
        value={servicesField.value}
        onChange={servicesField.onChange}
      />
      <Section label={t('specialists.hours')}>
        <WeeklyHoursEditor
          value={hoursField.value}
          onChange={hoursField.onChange}
          closedLabel={t('specialists.dayOff')}
        />
      </Section>
    </FormScreen>
  );
}

export function SpecialistEditorScreen({
  route,
}: RootScreenProps<'SpecialistEditor'>): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <CatalogLoader title={t('specialists.editTitle')}>
      {({ services, specialists }) => (
        <SpecialistForm
          specialist={specialists.find(({ id }) => id === route.params?.specialistId)}
          services={services}
        />
      )}
    </CatalogLoader>
  );
}
