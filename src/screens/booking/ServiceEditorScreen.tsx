import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Service, Specialist } from '../../api/generated';
import { serviceFormSchema } from '../../components/booking/calendar/calendarForms';
import { CatalogItemEditor } from '../../components/booking/calendar/CatalogItemEditor';
import { CatalogLoader } from '../../components/booking/calendar/CatalogLoader';
import { MultiSelectChips } from '../../components/booking/MultiSelectChips';
import { Chip, ChipRow, FormTextField, Stepper, Text } from '../../components/ui';
import { useDeleteService, useSaveService } from '../../hooks/booking/useCalendarMutations';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { getServiceSpecialists } from '../../utils/catalog';

const DURATION_LIMITS = { min: 5, max: 720, step: 5 };
const PRESET_DURATIONS_MINUTES = [15, 30, 45, 60, 90, 120, 180];
const DEFAULT_DURATION_MINUTES = 60;

function DurationField({
  value,
  onChange,
}: {
  value: number;
  onChange: (minutes: number) => void;
}): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDuration } = useFormatters();
  return (
    <View className="gap-2">
      <Text variant="label">{t('services.duration')}</Text>
      <Stepper
        title={formatDuration(value)}
        value={value}
        onChange={onChange}
        {...DURATION_LIMITS}
      />
      <ChipRow className="-my-1">
        {PRESET_DURATIONS_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={formatDuration(minutes)}
            isSelected={minutes === value}
            onPress={() => onChange(minutes)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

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
  const { field: durationField } = useController({
    control: form.control,
    name: 'durationMinutes',
  });
  const { field: specialistsField } = useController({
    control: form.control,
    name: 'specialistIds',
  });

  return (
    <CatalogItemEditor
      kind="services"
      item={service}
      form={form}
      onSave={saveMutation.mutateAsync}
      deleteMutation={deleteMutation}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('calendar.name')}
        returnKeyType="done"
      />
      <DurationField value={durationField.value} onChange={durationField.onChange} />
      <FormTextField
        control={form.control}
        name="price"
        label={t('services.price')}
        hint={t('services.priceHint')}
        inputMode="decimal"
        returnKeyType="done"
      />
      <MultiSelectChips
        label={t('services.offeredBy')}
        options={specialists}
        value={specialistsField.value}
        onChange={specialistsField.onChange}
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
