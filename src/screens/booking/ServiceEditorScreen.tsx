import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Service, Specialist } from '../../api/generated';
import { serviceFormSchema } from '../../components/booking/calendar/calendarForms';
import { CatalogItemEditor } from '../../components/booking/calendar/CatalogItemEditor';
import { CatalogLoader } from '../../components/booking/calendar/CatalogLoader';
import { DurationField } from '../../components/booking/calendar/DurationField';
import { MultiSelectField } from '../../components/booking/calendar/MultiSelectField';
import { FormTextField } from '../../components/ui';
import { useDeleteService, useSaveService } from '../../hooks/booking/useCalendarMutations';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { getServiceSpecialists } from '../../utils/catalog';

const DEFAULT_DURATION_MINUTES = 60;

function ServiceForm({
  service,
  specialists,
}: {
  service?: Service;
  specialists: Specialist[];
}): ReactElement {
  const { t } = useTranslation('booking');
  const { formatMoney } = useFormatters();
  const saveMutation = useSaveService(service?.id);
  const deleteMutation = useDeleteService();
  const price = service?.price ?? null;
  const form = useForm({
    resolver: zodResolver(serviceFormSchema),
    defaultValues: {
      name: service?.name ?? '',
      durationMinutes: service?.durationMinutes ?? DEFAULT_DURATION_MINUTES,
      price: price === null ? '' : formatMoney(price, null),
      specialistIds: (service ? getServiceSpecialists(specialists, service.id) : specialists).map(
        ({ id }) => id,
      ),
    },
  });

  return (
    <CatalogItemEditor
      kind="services"
      item={service}
      form={form}
      onSave={saveMutation.mutateAsync}
      deleteMutation={deleteMutation}
    >
      <DurationField />
      <FormTextField
        control={form.control}
        name="price"
        label={t('services.price')}
        hint={t('services.priceHint')}
        inputMode="decimal"
        returnKeyType="done"
      />
      <MultiSelectField
        name="specialistIds"
        label={t('services.offeredBy')}
        options={specialists}
      />
    </CatalogItemEditor>
  );
}

export function ServiceEditorScreen({ route }: RootScreenProps<'ServiceEditor'>): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <CatalogLoader title={t('services.editTitle')}>
      {({ services, specialists }) => (
        <ServiceForm
          service={services.find(({ id }) => id === route.params?.serviceId)}
          specialists={specialists}
        />
      )}
    </CatalogLoader>
  );
}
