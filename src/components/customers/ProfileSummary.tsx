import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Customer } from '../../api/generated';
import { startCall } from '../booking/startCall';
import { VisitsSheet } from '../booking/VisitsSheet';
import { Card, Icon, Text, type IconName } from '../ui';
import { CustomerAvatar } from './CustomerAvatar';
import { NextVisitBadge } from './NextVisitBadge';

function ActionTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Card
      variant="neutral"
      accessibilityLabel={label}
      onPress={onPress}
      className="flex-1 items-center gap-1.5 px-1 py-3"
    >
      <Icon name={icon} />
      <Text variant="label" numberOfLines={1}>
        {label}
      </Text>
    </Card>
  );
}

export function ProfileSummary({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const [isVisitsSheetOpen, setIsVisitsSheetOpen] = useState(false);
  const { id, name, phone, visitCount, nextVisitAt } = customer;

  return (
    <View className="gap-5">
      <View className="items-center gap-1">
        <CustomerAvatar customer={customer} size={88} />
        <Text accessibilityRole="header" variant="heading" className="mt-2 max-w-full text-center">
          {name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-center gap-2">
          <Text variant="secondary" tone="muted">
            {visitCount > 0 ? t('visitCount', { count: visitCount }) : t('profile.noVisits')}
          </Text>
          {nextVisitAt !== null && <NextVisitBadge startsAt={nextVisitAt} />}
        </View>
      </View>
      <View className="flex-row gap-2">
        {phone !== null && (
          <ActionTile
            icon="call-outline"
            label={t('profile.call')}
            onPress={() => startCall(phone)}
          />
        )}
        <ActionTile
          icon="calendar-outline"
          label={t('profile.visits')}
          onPress={() => setIsVisitsSheetOpen(true)}
        />
        <ActionTile
          icon="add-circle-outline"
          label={t('profile.book')}
          onPress={() => navigation.navigate('Booking', { customerId: id })}
        />
      </View>
      <VisitsSheet
        customer={customer}
        isOpen={isVisitsSheetOpen}
        onClose={() => setIsVisitsSheetOpen(false)}
      />
    </View>
  );
}
