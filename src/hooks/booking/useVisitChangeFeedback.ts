import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ChangedVisit } from '../../api/generated';
import { startCall } from '../../components/booking/startCall';
import { showToast, useConfirm } from '../../components/ui';
import { getFirstName } from '../../utils/getFirstName';
import { triggerHaptic } from '../../utils/haptics';

type ShowFeedback = (change: 'booked' | 'moved' | 'cancelled', visit: ChangedVisit) => void;

/** Returns a function that confirms a change, and offers a call if no message reaches the customer. */
export function useVisitChangeFeedback(onNavigate?: () => void): ShowFeedback {
  const { t } = useTranslation(['booking', 'common']);
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();

  async function offerCall(
    title: string,
    { id, name, phone }: ChangedVisit['customer'],
  ): Promise<void> {
    const values = { name: getFirstName(name) };
    const isAccepted = await requestConfirmation({
      title,
      message:
        phone === null
          ? t('result.unreachableWithoutPhone', values)
          : t('result.unreachable', values),
      confirmLabel: phone === null ? t('result.addPhone') : t('visit.callCustomer', values),
      cancelLabel: t('common:actions.done'),
    });
    if (!isAccepted) return;
    if (phone !== null) return startCall(phone);
    onNavigate?.();
    navigation.navigate('CustomerProfile', { customerId: id });
  }

  return (change, { customer, customerNotice }) => {
    const result = t(`result.${change}`);
    triggerHaptic('success');
    if (customerNotice === 'unreachable') {
      void offerCall(result, customer);
    } else {
      showToast(
        customerNotice === 'sent'
          ? t('result.notified', { result, name: getFirstName(customer.name) })
          : result,
      );
    }
  };
}
