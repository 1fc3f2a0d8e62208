import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Service, Specialist } from '../../../api/generated';
import { useFormatService } from '../../../hooks/booking/useFormatService';
import { useFormatters } from '../../../hooks/useFormatters';
import { getServiceSpecialists, type Catalog } from '../../../utils/catalog';
import { getOpenWeekdays } from '../../../utils/weeklyHours';
import { Avatar, Badge, ListGroup, ListRow, Section } from '../../ui';

export function CatalogSections({
  services,
  specialists,
  isEditable,
}: Catalog & { isEditable: boolean }): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const formatService = useFormatService();
  const { formatWeekday } = useFormatters();

  function formatServiceDetails(service: Service): string {
    const details = formatService(service);
    return isEditable && service.price === null ? `${details} · ${t('services.noPrice')}` : details;
  }

  function formatWorkingDays({ workingHours }: Specialist): string | undefined {
    if (workingHours === null) return undefined;
    if (workingHours.length === 0) return t('specialists.noHours');
    return getOpenWeekdays(workingHours)
      .map((weekday) => formatWeekday(weekday, 'weekdayShort'))
      .join(', ');
  }

  return (
    <>
      <Section label={t('services.title')}>
        <ListGroup>
          {services.map((service) => (
            <ListRow
              key={service.id}
              title={service.name}
              subtitle={formatServiceDetails(service)}
              trailing={
                getServiceSpecialists(specialists, service.id).length === 0 && (
                  <Badge variant="danger" label={t('services.notOffered')} />
                )
              }
              hasChevron={isEditable}
              onPress={
                isEditable
                  ? () => navigation.navigate('ServiceEditor', { serviceId: service.id })
                  : undefined
              }
            />
          ))}
          {isEditable && (
            <ListRow
              icon="add"
              tone="accent"
              title={t('services.add')}
              onPress={() => navigation.navigate('ServiceEditor')}
            />
          )}
        </ListGroup>
      </Section>
      <Section label={t('specialists.title')}>
        <ListGroup>
          {specialists.map((specialist) => (
            <ListRow
              key={specialist.id}
              leading={<Avatar name={specialist.name} size={36} />}
              title={specialist.name}
              subtitle={formatWorkingDays(specialist)}
              hasChevron={isEditable}
              onPress={
                isEditable
                  ? () => navigation.navigate('SpecialistEditor', { specialistId: specialist.id })
                  : undefined
              }
            />
          ))}
          {isEditable && (
            <ListRow
              icon="add"
              tone="accent"
              title={t('specialists.add')}
              onPress={() => navigation.navigate('SpecialistEditor')}
            />
          )}
        </ListGroup>
      </Section>
    </>
  );
}
