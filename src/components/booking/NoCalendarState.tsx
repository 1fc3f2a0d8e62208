import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOwner } from '../../hooks/useCurrentUser';
import { EmptyState } from '../ui';

export function NoCalendarState({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const isOwner = useIsOwner();

  if (!isOwner) {
    return (
      <EmptyState
        isCompact={isCompact}
        icon="calendar"
        title={t('noCalendar.title')}
        message={t('noCalendar.staffMessage')}
      />
    );
  }
  return (
    <EmptyState
      isCompact={isCompact}
      icon="calendar"
      title={t('noCalendar.title')}
      message={t('noCalendar.ownerMessage')}
      action={{ label: t('noCalendar.setUp'), onPress: () => navigation.navigate('CalendarSetup') }}
      secondaryAction={{
        label: t('noCalendar.connect'),
        onPress: () => navigation.navigate('ConnectIntegration', { provider: 'easy_appointments' }),
      }}
    />
  );
}
