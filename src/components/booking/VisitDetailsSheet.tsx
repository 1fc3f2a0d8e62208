import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visit } from '../../api/generated';
import { useLatestVisit } from '../../hooks/booking/useVisits';
import { formatPhone } from '../../utils/formatPhone';
import { Avatar, Button, Icon, Sheet, Text, Touchable } from '../ui';
import { CancelVisitSheet } from './CancelVisitSheet';
import { startCall } from './startCall';
import { UndeliverableReminderNotice } from './UndeliverableReminder';
import { VisitActions } from './VisitActions';
import { VisitSummary } from './VisitSummary';

function CustomerHeading({
  customer,
  onPress,
}: {
  customer: Visit['customer'];
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <Touchable
      accessibilityLabel={t('visit.openProfile', { name: customer.name })}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <Avatar name={customer.name} size={48} />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={2}>
          {customer.name}
        </Text>
        {customer.phone !== null && (
          <Text variant="secondary" tone="muted">
            {formatPhone(customer.phone)}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

interface VisitDetailsSheetProps {
  visit: Visit;
  onClose: () => void;
  /** Called before another screen opens, so that a sheet underneath closes too. */
  onNavigate?: () => void;
}

/** A visit with everything that a member can do to it. It is open while it is mounted. */
export function VisitDetailsSheet({
  visit: listedVisit,
  onClose,
  onNavigate,
}: VisitDetailsSheetProps): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const visit = useLatestVisit(listedVisit);
  const [isCancelling, setIsCancelling] = useState(false);
  const { chatId, customer } = visit;
  const { phone } = customer;

  function closeAndNavigate(navigate: () => void): void {
    onClose();
    onNavigate?.();
    navigate();
  }

  if (isCancelling) {
    return <CancelVisitSheet visit={visit} onClose={onClose} onNavigate={onNavigate} />;
  }

  return (
    <Sheet isOpen onClose={onClose} accessibilityLabel={customer.name}>
      <CustomerHeading
        customer={customer}
        onPress={() =>
          closeAndNavigate(() =>
            navigation.navigate('CustomerProfile', { customerId: customer.id }),
          )
        }
      />
      <VisitSummary visit={visit} />
      {visit.isReminderUndeliverable && (
        <UndeliverableReminderNotice
          visit={visit}
          onAddPhone={() =>
            closeAndNavigate(() =>
              navigation.navigate('CustomerEditor', { customerId: customer.id }),
            )
          }
        />
      )}
      {(chatId !== null || phone !== null) && (
        <View className="flex-row gap-2.5">
          {chatId !== null && (
            <Button
              variant="secondary"
              icon="chatbubble-outline"
              label={t('visit.chat')}
              className="flex-1 px-2"
              onPress={() => closeAndNavigate(() => navigation.navigate('ChatThread', { chatId }))}
            />
          )}
          {phone !== null && (
            <Button
              variant="secondary"
              icon="call-outline"
              label={t('visit.call')}
              className="flex-1 px-2"
              onPress={() => startCall(phone)}
            />
          )}
        </View>
      )}
      <VisitActions
        visit={visit}
        onStatusSaved={onClose}
        onMove={() => closeAndNavigate(() => navigation.navigate('Booking', { visitId: visit.id }))}
        onCancel={() => setIsCancelling(true)}
      />
    </Sheet>
  );
}
