import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookableCatalog } from '../../components/booking/BookableCatalog';
import { NewVisitForm } from '../../components/booking/NewVisitForm';
import { ServiceCard } from '../../components/booking/ServiceCard';
import { VisitTimeForm } from '../../components/booking/VisitTimeForm';
import { CustomerPicker } from '../../components/customers/CustomerPicker';
import { OfflineBanner, QueryContent, Screen, ScreenHeader } from '../../components/ui';
import { useBusinessFormatters } from '../../hooks/booking/useBusinessTime';
import { useVisit } from '../../hooks/booking/useVisits';
import { useCustomer } from '../../hooks/customers/useCustomer';
import type { RootScreenProps } from '../../navigation/types';
import { getFirstName } from '../../utils/getFirstName';

interface DateProps {
  date?: string;
  onChangeDate: (date: string) => void;
}

function BookingLayout({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Screen header={<ScreenHeader leading="close" title={title} />}>
      <OfflineBanner />
      {children}
    </Screen>
  );
}

function NewVisit({ customerId, ...dateProps }: DateProps & { customerId: string }): ReactElement {
  const { t } = useTranslation('booking');
  const query = useCustomer(customerId);
  return (
    <BookingLayout
      title={
        query.data ? t('form.title', { name: getFirstName(query.data.name) }) : t('form.newTitle')
      }
    >
      <BookableCatalog>
        {(catalog) => (
          <QueryContent query={query}>
            {(customer) => <NewVisitForm customer={customer} catalog={catalog} {...dateProps} />}
          </QueryContent>
        )}
      </BookableCatalog>
    </BookingLayout>
  );
}

function MoveVisit({ visitId, date, onChangeDate }: DateProps & { visitId: string }): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDateTime, toCalendarDate } = useBusinessFormatters();
  const query = useVisit(visitId);
  return (
    <BookingLayout title={t('form.moveTitle')}>
      <BookableCatalog>
        {({ specialists }) => (
          <QueryContent query={query}>
            {(visit) => (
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
            )}
          </QueryContent>
        )}
      </BookableCatalog>
    </BookingLayout>
  );
}

export function BookingScreen({ navigation, route }: RootScreenProps<'Booking'>): ReactElement {
  const { t } = useTranslation('booking');
  const { customerId, visitId, date } = route.params ?? {};

  function selectDate(newDate: string): void {
    navigation.setParams({ date: newDate });
  }

  if (visitId !== undefined)
    return <MoveVisit visitId={visitId} date={date} onChangeDate={selectDate} />;
  if (customerId !== undefined)
    return <NewVisit customerId={customerId} date={date} onChangeDate={selectDate} />;
  return (
    <BookingLayout title={t('form.chooseCustomer')}>
      <BookableCatalog>
        {() => (
          <CustomerPicker
            allowCreate
            onSelect={({ id }) => navigation.setParams({ customerId: id })}
          />
        )}
      </BookableCatalog>
    </BookingLayout>
  );
}
