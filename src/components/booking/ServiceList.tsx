import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Service } from '../../api/generated';
import { useFormatService } from '../../hooks/booking/useFormatService';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { EmptyState, Icon, SearchField, SectionLabel } from '../ui';
import { ServiceCard } from './ServiceCard';

const MAX_SERVICES_WITHOUT_SEARCH = 8;

interface ServiceListProps {
  services: Service[];
  onSelect: (serviceId: string) => void;
}

export function ServiceList({ services, onSelect }: ServiceListProps): ReactElement {
  const { t } = useTranslation(['booking', 'ui']);
  const formatService = useFormatService();
  const [search, setSearch] = useState('');

  return (
    <FlatList
      data={services.filter(({ name }) =>
        normalizeSearchText(name).includes(normalizeSearchText(search)),
      )}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-3 px-4 pb-6 pt-4"
      ListHeaderComponent={
        <View className="gap-3">
          <SectionLabel label={t('form.service')} />
          {services.length > MAX_SERVICES_WITHOUT_SEARCH && (
            <SearchField
              placeholder={t('form.searchServices')}
              value={search}
              onChangeText={setSearch}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          isCompact
          icon="search"
          variant="neutral"
          title={t('ui:noResults.title')}
          message={t('ui:noResults.message')}
        />
      }
      renderItem={({ item: service }) => (
        <ServiceCard
          name={service.name}
          details={formatService(service)}
          trailing={<Icon name="chevron-forward" size={16} tone="muted" />}
          onPress={() => onSelect(service.id)}
        />
      )}
    />
  );
}
