import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CustomerSummary } from '../../api/generated';
import { useCustomerList } from '../../hooks/customers/useCustomerList';
import { formatPhone } from '../../utils/formatPhone';
import { DebouncedSearchField } from '../lists/DebouncedSearchField';
import { FlashListCell } from '../lists/FlashListCell';
import { ListErrorBoundary } from '../lists/ListErrorBoundary';
import { EmptyState, IconTile, ListRow, QueryContent, SkeletonList, Spinner } from '../ui';
import { CustomerAvatar } from './CustomerAvatar';
import { NewCustomerForm } from './NewCustomerForm';

const AVATAR_SIZE = 42;

function CustomerRow({
  customer,
  onPress,
}: {
  customer: CustomerSummary;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('customers');
  const { name, phone, visitCount } = customer;
  const details = [
    phone && formatPhone(phone),
    visitCount > 0 && t('visitCount', { count: visitCount }),
  ].filter(Boolean);
  return (
    <ListRow
      className="px-4"
      leading={<CustomerAvatar customer={customer} size={AVATAR_SIZE} />}
      title={name}
      subtitle={details.join(' · ') || undefined}
      onPress={onPress}
    />
  );
}

interface CustomerPickerProps {
  onSelect: (customer: CustomerSummary) => void;
  allowCreate?: boolean;
  excludedCustomerId?: string;
}

/** A searchable list of the business's customers that fills its parent. */
export function CustomerPicker({
  onSelect,
  allowCreate = false,
  excludedCustomerId,
}: CustomerPickerProps): ReactElement {
  const { t } = useTranslation(['customers', 'ui']);
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const query = useCustomerList(search);

  function cancelCreation(): void {
    setIsCreating(false);
    setSearch('');
  }

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  if (isCreating) {
    return <NewCustomerForm search={search} onCreated={onSelect} onCancel={cancelCreation} />;
  }

  return (
    <View testID="customer-picker" className="flex-1">
      <DebouncedSearchField
        className="mx-4 my-2"
        placeholder={t('picker.search')}
        onSearch={setSearch}
      />
      {allowCreate && (
        <ListRow
          className="px-4"
          leading={
            <IconTile icon="person-add" variant="accent" shape="circle" size={AVATAR_SIZE} />
          }
          title={t('picker.newCustomer')}
          tone="accent"
          onPress={() => setIsCreating(true)}
        />
      )}
      <QueryContent query={query} skeleton={<SkeletonList variant="row" rowCount={6} />}>
        {(customers) => (
          <ListErrorBoundary>
            <FlashList
              data={customers.filter(({ id }) => id !== excludedCustomerId)}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <CustomerRow customer={item} onPress={() => onSelect(item)} />
              )}
              CellRendererComponent={FlashListCell}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={loadNextPage}
              ListEmptyComponent={
                <EmptyState
                  isCompact
                  icon="people"
                  variant="neutral"
                  title={search ? t('picker.noResults', { search }) : t('picker.empty')}
                  message={search ? t('ui:noResults.message') : t('picker.emptyHint')}
                />
              }
              ListFooterComponent={query.isFetchingNextPage ? <Spinner className="py-4" /> : null}
            />
          </ListErrorBoundary>
        )}
      </QueryContent>
    </View>
  );
}
