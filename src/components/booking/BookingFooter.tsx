import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBusinessFormatters } from '../../hooks/booking/useBusinessTime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getFirstName } from '../../utils/getFirstName';
import { Button, Switch, Text } from '../ui';

interface BookingFooterProps {
  startsAt: string;
  specialistName: string;
  price: number | null;
  customerName: string;
  hasChat: boolean;
  notifyCustomer: boolean;
  onChangeNotifyCustomer: (notifyCustomer: boolean) => void;
  confirmLabel: string;
  isSaving: boolean;
  onConfirm: () => void;
}

export function BookingFooter({
  startsAt,
  specialistName,
  price,
  customerName,
  hasChat,
  notifyCustomer,
  onChangeNotifyCustomer,
  confirmLabel,
  isSaving,
  onConfirm,
}: BookingFooterProps): ReactElement {
  const { t } = useTranslation('booking');
  const { currency } = useCurrentUser().business;
  const { formatDate, formatTime, formatMoney } = useBusinessFormatters();
  const isOnline = useIsOnline();
  const name = getFirstName(customerName);

  return (
    <View className="gap-0.5 border-t border-border px-4 py-3">
      <View className="flex-row gap-3">
        <Text variant="label" aria-live="polite" className="flex-1">
          {t('form.summary', {
            date: formatDate(startsAt),
            time: formatTime(startsAt),
            specialist: specialistName,
          })}
        </Text>
        {price !== null && (
          <Text variant="secondary" tone="muted">
            {formatMoney(price, currency)}
          </Text>
        )}
      </View>
      <View className="mb-1 min-h-11 flex-row items-center gap-3">
        <Text variant="secondary" tone="muted" className="flex-1 py-1">
          {hasChat ? t('notify', { name }) : t('form.noChat', { name })}
        </Text>
        {hasChat && (
          <Switch
            accessibilityLabel={t('notify', { name })}
            value={notifyCustomer}
            onValueChange={onChangeNotifyCustomer}
          />
        )}
      </View>
      <Button label={confirmLabel} disabled={!isOnline} isLoading={isSaving} onPress={onConfirm} />
    </View>
  );
}
