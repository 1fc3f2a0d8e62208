import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '../../api/generated';
import { useBusinessFormatters } from '../../hooks/booking/useBusinessTime';
import type { Catalog } from '../../utils/catalog';
import { getFirstName } from '../../utils/getFirstName';
import { EmptyState } from '../ui';
import { ServiceCard } from './ServiceCard';
import { VisitTimeForm } from './VisitTimeForm';

interface MoveVisitFormProps {
  visit: Visit;
  catalog: Catalog;
  /** Defaults to the visit's date. */
  date?: string;
  onChangeDate: (date: string) => void;
}

export function MoveVisitForm({
  visit,
  catalog: { services, specialists },
  date,
  onChangeDate,
}: MoveVisitFormProps): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const { formatDateTime, toCalendarDate } = useBusinessFormatters();

  if (!services.some(({ id }) => id === visit.serviceId)) {
    return (
      <EmptyState
        icon="calendar"
        variant="neutral"
        title={t('form.serviceRemovedTitle')}
        message={t('form.serviceRemovedMessage', { service: visit.serviceName })}
        action={{ label: t('cancel.keep'), onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <VisitTimeForm
      movedVisit={visit}
      customer={visit.customer}
      hasChat={visit.chatId !== null}
      service={{ id: visit.serviceId, price: visit.price }}
      serviceCard={
        <ServiceCard
          name={`${visit.serviceName} · ${getFirstName(visit.customer.name)}`}
          details={t('form.currentTime', { time: formatDateTime(visit.startsAt) })}
        />
      }
      specialists={specialists}
      date={date ?? toCalendarDate(visit.startsAt)}
      onChangeDate={onChangeDate}
    />
  );
}
