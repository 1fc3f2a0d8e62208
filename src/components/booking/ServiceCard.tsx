import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { BusinessType } from '../../api/generated';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Card, IconTile, Text, type IconName } from '../ui';

const SERVICE_ICONS: Record<BusinessType, IconName> = {
  salon: 'cut-outline',
  clinic: 'medkit-outline',
  fitness: 'barbell-outline',
  other: 'briefcase-outline',
};

interface ServiceCardProps {
  name: string;
  details: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ServiceCard({ name, details, trailing, onPress }: ServiceCardProps): ReactElement {
  const { type } = useCurrentUser().business;
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 py-3">
      <IconTile icon={SERVICE_ICONS[type]} variant="accent" />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" tone="muted">
          {details}
        </Text>
      </View>
      {trailing}
    </Card>
  );
}
