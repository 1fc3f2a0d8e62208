import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerSummary } from '../../api/generated';
import { CustomerPicker } from '../../components/customers/CustomerPicker';
import {
  OfflineBanner,
  QueryContent,
  Screen,
  ScreenHeader,
  showErrorToast,
  showToast,
  Spinner,
  Text,
  useConfirm,
} from '../../components/ui';
import { useCustomer } from '../../hooks/customers/useCustomer';
import { useLinkCustomer } from '../../hooks/customers/useCustomerMutations';
import type { RootScreenProps } from '../../navigation/types';

export function LinkCustomerScreen({
  route,
  navigation,
}: RootScreenProps<'LinkCustomer'>): ReactElement {
  const { t } = useTranslation('customers');
  const { customerId } = route.params;
  const query = useCustomer(customerId);
  const linkCustomer = useLinkCustomer(customerId);
  const requestConfirmation = useConfirm();

  function showMergedProfile({ id }: CustomerSummary): void {
    showToast(t('link.done'));
    navigation.popTo('CustomerProfile', { customerId: id }, { merge: true });
  }

  async function confirmLink(source: CustomerSummary, target: CustomerSummary): Promise<void> {
    if (linkCustomer.isPending) return;
    const names = { source: source.name, target: target.name };
    const isConfirmed = await requestConfirmation({
      title: t('link.confirmTitle', names),
      message: t('link.confirmMessage', names),
      confirmLabel: t('link.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      linkCustomer.mutate(target.id, { onSuccess: showMergedProfile, onError: showErrorToast });
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('link.title')}
          trailing={linkCustomer.isPending && <Spinner className="mr-3" />}
        />
      }
    >
      <OfflineBanner />
      <QueryContent query={query}>
        {(customer) => (
          <>
            <Text variant="secondary" tone="muted" className="px-4 py-2">
              {t('link.description', { name: customer.name })}
            </Text>
            <CustomerPicker
              excludedCustomerId={customerId}
              onSelect={(target) => void confirmLink(customer, target)}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
