import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '../../api/generated';
import { useBusinessFormatters } from '../../hooks/booking/useBusinessTime';
import { useVisitChangeFeedback } from '../../hooks/booking/useVisitChangeFeedback';
import { useCancelVisit } from '../../hooks/booking/useVisitMutations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getFirstName } from '../../utils/getFirstName';
import { Button, FieldMessage, Sheet, showErrorToast, SwitchRow } from '../ui';

interface CancelVisitSheetProps {
  visit: Visit;
  onClose: () => void;
  onNavigate?: () => void;
}

export function CancelVisitSheet({
  visit,
  onClose,
  onNavigate,
}: CancelVisitSheetProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDateTime } = useBusinessFormatters();
  const isOnline = useIsOnline();
  const [notifyCustomer, setNotifyCustomer] = useState(true);
  const mutation = useCancelVisit(visit.id);
  const showFeedback = useVisitChangeFeedback(onNavigate);
  const name = getFirstName(visit.customer.name);
  const description = t('cancel.description', {
    visit: t('visit.title', { service: visit.serviceName, specialist: visit.specialistName }),
    time: formatDateTime(visit.startsAt),
  });

  async function cancelVisit(): Promise<void> {
    try {
      const cancelledVisit = await mutation.mutateAsync({ notifyCustomer });
      onClose();
      showFeedback('cancelled', cancelledVisit);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('cancel.title', { name })} description={description}>
      {visit.chatId !== null && (
        <SwitchRow
          icon="chatbubble-outline"
          title={t('notify', { name })}
          value={notifyCustomer}
          onValueChange={setNotifyCustomer}
        />
      )}
      {!isOnline && <FieldMessage tone="muted" message={t('visit.offline')} />}
      <Button
        variant="danger"
        label={t('visit.cancel')}
        isLoading={mutation.isPending}
        disabled={!isOnline}
        onPress={cancelVisit}
        className="mt-1"
      />
      <Button
        variant="secondary"
        label={t('cancel.keep')}
        disabled={mutation.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
