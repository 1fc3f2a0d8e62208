import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QuietHours } from '../../api/generated';
import { useSetQuietHours } from '../../hooks/followUps/useFollowUpSetup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Section, showErrorToast, Text, TimeField } from '../ui';

export function QuietHoursSection({ savedHours }: { savedHours: QuietHours }): ReactElement {
  const { t } = useTranslation('followUps');
  const isOnline = useIsOnline();
  const { mutate: saveHours, isPending, variables } = useSetQuietHours();
  const hours = isPending ? variables : savedHours;

  return (
    <Section label={t('quietHours.title')}>
      <View className="flex-row gap-3">
        {(['startTime', 'endTime'] as const).map((field) => (
          <View key={field} className="flex-1">
            <TimeField
              label={t(`quietHours.${field}`)}
              value={hours[field]}
              onChange={(time) =>
                saveHours({ ...hours, [field]: time }, { onError: showErrorToast })
              }
              disabled={!isOnline}
            />
          </View>
        ))}
      </View>
      <Text variant="secondary" tone="muted">
        {hours.startTime === hours.endTime ? t('quietHours.none') : t('quietHours.description')}
      </Text>
    </Section>
  );
}
