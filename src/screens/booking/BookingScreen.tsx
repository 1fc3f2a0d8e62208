import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookableCatalog } from '../../components/booking/BookableCatalog';
import { MoveVisitForm } from '../../components/booking/MoveVisitForm';
import { NewVisitForm } from '../../components/booking/NewVisitForm';
import { CustomerPicker } from '../../components/customers/CustomerPicker';
import { OfflineBanner, QueryContent, Screen, ScreenHeader } from '../../components/ui';
import { useBookingSettings, useCatalog } from '../../hooks/booking/useCalendar';
import { useVisit } from '../../hooks/booking/useVisits';
import { useCustomer } from '../../hooks/customers/useCustomer';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { RootScreenProps } from '../../navigation/types';
import { getBookableServices } from '../../utils/catalog';
import { getFirstName } from '../../utils/getFirstName';

interface DateProps {
  date?: string;
  onChangeDate: (date: string) => void;
}

interface BookingLayoutProps extends PropsWithChildren {
  title: string;
  /** Replaces the close button, and Android's back action, with a step back. */
  onBack?: () => void;
}

function BookingLayout({ title, onBack, children }: BookingLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  useHardwareBack(() => onBack?.(), isFocused && onBack !== undefined);
  return (
    <Screen
      header={
        <ScreenHeader leading={onBack ? 'back' : 'close'} onLeadingPress={onBack} title={title} />
      }
    >
      <OfflineBanner />
      {children}
    </Screen>
  );
}

function CustomerStep({ onSelect }: { onSelect: (customerId: string) => void }): ReactElement {
  const { t } = useTranslation('booking');
  const { data: settings } = useBookingSettings();
  const { data: catalog } = useCatalog();
  const canBook = settings?.provider && catalog && getBookableServices(catalog).length > 0;
  return (
    <BookingLayout title={t(canBook ? 'form.chooseCustomer' : 'form.newTitle')}>
      <BookableCatalog>
        {() => <CustomerPicker allowCreate onSelect={({ id }) => onSelect(id)} />}
      </BookableCatalog>
    </BookingLayout>
  );
}

interface NewVisitProps extends DateProps {
  customerId: string;
  onBack?: () => void;
}

function NewVisit({ customerId, onBack, ...dateProps }: NewVisitProps): ReactElement {
  const { t } = useTranslation('booking');
  const query = useCustomer(customerId);
  return (
    <BookingLayout
      onBack={onBack}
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

function MoveVisit({ visitId, ...dateProps }: DateProps & { visitId: string }): ReactElement {
  const { t } = useTranslation('booking');
  const query = useVisit(visitId);
  return (
    <BookingLayout title={t('form.moveTitle')}>
      <BookableCatalog>
        {(catalog) => (
          <QueryContent query={query}>
            {(visit) => <MoveVisitForm visit={visit} catalog={catalog} {...dateProps} />}
          </QueryContent>
        )}
      </BookableCatalog>
    </BookingLayout>
  );
}

export function BookingScreen({ navigation, route }: RootScreenProps<'Booking'>): ReactElement {
  const { customerId, visitId, date } = route.params ?? {};
  const [pickedCustomerId, setPickedCustomerId] = useState<string | null>(null);
  const dateProps: DateProps = {
    date,
    onChangeDate: (newDate) => navigation.setParams({ date: newDate }),
  };

  if (visitId !== undefined) return <MoveVisit visitId={visitId} {...dateProps} />;
  if (customerId !== undefined) return <NewVisit customerId={customerId} {...dateProps} />;
  if (pickedCustomerId !== null) {
    return (
      <NewVisit
        customerId={pickedCustomerId}
        onBack={() => setPickedCustomerId(null)}
        {...dateProps}
      />
    );
  }
  return <CustomerStep onSelect={setPickedCustomerId} />;
}
