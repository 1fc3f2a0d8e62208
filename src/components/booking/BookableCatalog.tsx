import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingSettings, useCatalog } from '../../hooks/booking/useCalendar';
import { useIsOwner } from '../../hooks/useCurrentUser';
import { getBookableServices, type Catalog } from '../../utils/catalog';
import { EmptyState, QueryContent } from '../ui';
import { NoCalendarState } from './NoCalendarState';

/** Passes on the services that a specialist offers, or explains what the calendar still lacks. */
export function BookableCatalog({
  children,
}: {
  children: (catalog: Catalog) => ReactNode;
}): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const settingsQuery = useBookingSettings();
  const catalogQuery = useCatalog();

  function renderCatalog(catalog: Catalog): ReactNode {
    const services = getBookableServices(catalog);
    if (services.length > 0) return children({ ...catalog, services });
    const action = {
      label: t('noCalendar.setUp'),
      onPress: (): void => navigation.navigate('CalendarSetup'),
    };
    return (
      <EmptyState
        icon="calendar"
        title={t('noCalendar.noServicesTitle')}
        message={isOwner ? t('noCalendar.noServicesMessage') : t('noCalendar.staffMessage')}
        action={isOwner ? action : undefined}
      />
    );
  }

  return (
    <QueryContent query={settingsQuery}>
      {({ provider }) =>
        provider === null ? (
          <NoCalendarState />
        ) : (
          <QueryContent query={catalogQuery}>{renderCatalog}</QueryContent>
        )
      }
    </QueryContent>
  );
}
