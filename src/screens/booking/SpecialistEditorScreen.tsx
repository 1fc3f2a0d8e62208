import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Service, Specialist } from '../../api/generated';
import { specialistFormSchema } from '../../components/booking/calendar/calendarForms';
import { CatalogItemEditor } from '../../components/booking/calendar/CatalogItemEditor';
import { CatalogLoader } from '../../components/booking/calendar/CatalogLoader';
import { MultiSelectField } from '../../components/booking/calendar/MultiSelectField';
import { WorkingHoursField } from '../../components/booking/calendar/WorkingHoursField';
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

  return (
    <CatalogItemEditor
      kind="specialists"
      item={specialist}
      form={form}
      onSave={saveMutation.mutateAsync}
      deleteMutation={deleteMutation}
    >
      <MultiSelectField name="serviceIds" label={t('services.title')} options={services} />
      <WorkingHoursField />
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
