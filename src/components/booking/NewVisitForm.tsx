import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '../../api/generated';
import { useFormatService } from '../../hooks/booking/useFormatService';
import type { Catalog } from '../../utils/catalog';
import { Text } from '../ui';
import { ServiceCard } from './ServiceCard';
import { ServiceList } from './ServiceList';
import { VisitTimeForm } from './VisitTimeForm';

interface NewVisitFormProps {
  customer: Customer;
  catalog: Catalog;
  date?: string;
  onChangeDate: (date: string) => void;
}

export function NewVisitForm({
  catalog: { services, specialists },
  ...formProps
}: NewVisitFormProps): ReactElement {
  const { t } = useTranslation('booking');
  const formatService = useFormatService();
  const [serviceId, setServiceId] = useState(services.length === 1 ? services[0]?.id : undefined);
  const service = services.find(({ id }) => id === serviceId);

  if (!service) return <ServiceList services={services} onSelect={setServiceId} />;

  const changeLabel = (
    <Text variant="label" tone="accent">
      {t('form.change')}
    </Text>
  );
  return (
    <VisitTimeForm
      {...formProps}
      hasChat={formProps.customer.chats.length > 0}
      service={service}
      specialists={specialists}
      serviceCard={
        <ServiceCard
          name={service.name}
          details={formatService(service)}
          trailing={changeLabel}
          onPress={() => setServiceId(undefined)}
        />
      }
    />
  );
}
