import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { useBusinessFormatters } from '../../hooks/booking/useBusinessTime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getFirstName } from '../../utils/getFirstName';
import { Button, FormError, Notice, Switch, Text } from '../ui';

interface BookingFooterProps {
  selection: { startsAt: string; specialistName: string } | null;
  price: number | null;
  customerName: string;
  hasChat: boolean;
  notifyCustomer: boolean;
  onChangeNotifyCustomer: (notifyCustomer: boolean) => void;
  error: Error | null;
  confirmLabel: string;
  isSaving: boolean;
  onConfirm: () => void;
}

function BookingError({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation('booking');
  if (!hasErrorCode(error, 'slot_unavailable'))
    return <FormError message={getErrorMessage(error)} />;
  return (
    <Notice
      icon="time-outline"
      title={t('form.slotTakenTitle')}
      message={t('form.slotTakenMessage')}
    />
  );
}

export function BookingFooter({
  selection,
  price,
  customerName,
  hasChat,
  notifyCustomer,
  onChangeNotifyCustomer,
  error,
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
    <View className="gap-3 border-t border-border px-4 py-3">
      {error && <BookingError error={error} />}
      {selection && (
        <View className="-mb-2">
          <View className="flex-row gap-3">
            <Text variant="label" aria-live="polite" className="flex-1">
              {t('form.summary', {
                date: formatDate(selection.startsAt),
                time: formatTime(selection.startsAt),
                specialist: selection.specialistName,
              })}
            </Text>
            {price !== null && (
              <Text variant="secondary" tone="muted">
                {formatMoney(price, currency)}
              </Text>
            )}
          </View>
          <View className="min-h-11 flex-row items-center gap-3">
            <Text variant="secondary" tone="muted" className="flex-1">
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
        </View>
      )}
      <Button
        label={confirmLabel}
        disabled={!selection || !isOnline}
        isLoading={isSaving}
        onPress={onConfirm}
      />
    </View>
  );
}
