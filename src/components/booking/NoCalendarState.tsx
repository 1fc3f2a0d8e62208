import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOwner } from '../../hooks/useCurrentUser';
import { EmptyState } from '../ui';

type NoCalendarStateProps = Pick<
  ComponentProps<typeof EmptyState>,
  'isCompact' | 'header' | 'refreshControl'
>;

export function NoCalendarState(props: NoCalendarStateProps): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const stateProps = { ...props, icon: 'calendar', title: t('noCalendar.title') } as const;

  if (!isOwner) return <EmptyState {...stateProps} message={t('noCalendar.staffMessage')} />;
  return (
    <EmptyState
      {...stateProps}
      message={t('noCalendar.ownerMessage')}
      action={{ label: t('noCalendar.setUp'), onPress: () => navigation.navigate('CalendarSetup') }}
      secondaryAction={{
        label: t('noCalendar.connect'),
        onPress: () => navigation.navigate('ConnectIntegration', { provider: 'easy_appointments' }),
      }}
    />
  );
}
