import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Service, Specialist } from '../../api/generated';
import { specialistFormSchema } from '../../components/booking/calendar/calendarForms';
import { CatalogItemEditor } from '../../components/booking/calendar/CatalogItemEditor';
import { CatalogLoader } from '../../components/booking/calendar/CatalogLoader';
import { MultiSelectChips } from '../../components/booking/MultiSelectChips';
import { FormTextField, Section, WeeklyHoursEditor } from '../../components/ui';
import { useBookingSettings } from '../../hooks/booking/useCalendar';
import { useDeleteSpecialist, useSaveSpecialist } from '../../hooks/booking/useCalendarMutations';
import type { RootScreenProps } from '../../navigation/types';

function SpecialistForm({
  specialist,
  services,
}: {
  specialist?: Specialist;
  services: Service[];
}): ReactElement {
  const { t } = useTranslation('booking');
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

  return (
    <CatalogItemEditor
      kind="specialists"
      item={specialist}
      form={form}
      onSave={saveMutation.mutateAsync}
      deleteMutation={deleteMutation}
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
    </CatalogItemEditor>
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
