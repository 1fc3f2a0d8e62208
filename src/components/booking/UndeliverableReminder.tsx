import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visit } from '../../api/generated';
import { Icon, IconButton, Notice, Text } from '../ui';
import { startCall } from './startCall';

const ICON = 'notifications-off-outline';

function useReasonText({ chatId }: Visit): string {
  const { t } = useTranslation('booking');
  return t(`visit.noReminderReason.${chatId === null ? 'noChat' : 'unreachable'}`);
}

/** The strip at the bottom of an agenda card. */
export function UndeliverableReminderStrip({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation('booking');
  const reason = useReasonText(visit);
  const { name, phone } = visit.customer;
  return (
    <View className="flex-row items-center gap-2 bg-accentSurface px-3">
      <Icon name={ICON} size={15} tone="accent" />
      <View className="flex-1 py-2">
        <Text variant="caption" weight="medium" tone="accent">
          {t('visit.noReminder')}
        </Text>
        <Text variant="caption" tone="accent">
          {reason}
        </Text>
      </View>
      {phone !== null && (
        <IconButton
          icon="call"
          iconSize={20}
          tone="accent"
          accessibilityLabel={t('visit.callCustomer', { name })}
          onPress={() => startCall(phone)}
          className="-mx-2"
        />
      )}
    </View>
  );
}

interface UndeliverableReminderNoticeProps {
  visit: Visit;
  onAddPhone: () => void;
}

/** The notice in a visit's details, which have their own Call button. */
export function UndeliverableReminderNotice({
  visit,
  onAddPhone,
}: UndeliverableReminderNoticeProps): ReactElement {
  const { t } = useTranslation('booking');
  const reason = useReasonText(visit);
  const hasPhone = visit.customer.phone !== null;
  const advice = t(`visit.noReminderAdvice.${hasPhone ? 'call' : 'addPhone'}`);
  return (
    <Notice
      icon={ICON}
      title={t('visit.noReminder')}
      message={`${reason} ${advice}`}
      action={hasPhone ? undefined : { label: t('result.addPhone'), onPress: onAddPhone }}
    />
  );
}
