import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visit } from '../../api/generated';
import { useCustomerVisits } from '../../hooks/booking/useVisits';
import { useNow } from '../../hooks/useNow';
import { getFirstName } from '../../utils/getFirstName';
import { splitVisits } from '../../utils/visitRules';
import { Button, EmptyState, QueryContent, Section, SkeletonList } from '../ui';
import { VisitList } from './VisitList';
import { VisitListSheet } from './VisitListSheet';

type CustomerReference = Pick<Visit['customer'], 'id' | 'name'>;

interface VisitSectionProps {
  label: string;
  visits: Visit[];
  onSelect: (visit: Visit) => void;
}

function VisitSection({ label, visits, onSelect }: VisitSectionProps): ReactElement | null {
  if (visits.length === 0) return null;
  return (
    <Section label={label} className="gap-3.5">
      <VisitList visits={visits} getTitle={({ serviceName }) => serviceName} onSelect={onSelect} />
    </Section>
  );
}

function CustomerVisits({
  customer,
  onSelect,
}: {
  customer: CustomerReference;
  onSelect: (visit: Visit) => void;
}): ReactElement {
  const { t } = useTranslation('booking');
  const now = useNow();
  const query = useCustomerVisits(customer.id);

  function renderVisits(visits: Visit[]): ReactElement {
    if (visits.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="calendar"
          variant="success"
          title={t('visits.emptyTitle')}
          message={t('visits.emptyMessage', { name: getFirstName(customer.name) })}
        />
      );
    }
    const { upcoming, past } = splitVisits(visits, now);
    return (
      <View className="gap-5">
        <VisitSection label={t('visits.upcoming')} visits={upcoming} onSelect={onSelect} />
        <VisitSection label={t('visits.past')} visits={past} onSelect={onSelect} />
      </View>
    );
  }

  return (
    <QueryContent
      query={query}
      isCompact
      skeleton={<SkeletonList variant="tileRow" rowCount={3} className="p-0" />}
    >
      {renderVisits}
    </QueryContent>
  );
}

interface VisitsSheetProps {
  customer: CustomerReference;
  isOpen: boolean;
  onClose: () => void;
}

export function VisitsSheet({ customer, isOpen, onClose }: VisitsSheetProps): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();

  function openBooking(): void {
    onClose();
    navigation.navigate('Booking', { customerId: customer.id });
  }

  return (
    <VisitListSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('visits.title', { name: getFirstName(customer.name) })}
      footer={<Button icon="add" label={t('visits.book')} onPress={openBooking} />}
    >
      {(openVisit) => <CustomerVisits customer={customer} onSelect={openVisit} />}
    </VisitListSheet>
  );
}
