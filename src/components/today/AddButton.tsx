import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IntegrationProvider } from '../../api/generated';
import { useIsOwner } from '../../hooks/useCurrentUser';
import { IconButton, useActionMenu, type MenuAction } from '../ui';

/** An external provider keeps time off and services itself, so there the button only books. */
export function AddButton({
  provider,
  date,
}: {
  provider: IntegrationProvider;
  date: string;
}): ReactElement {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const showActionMenu = useActionMenu();

  function openBooking(): void {
    navigation.navigate('Booking', { date });
  }

  if (provider !== 'built_in_calendar') {
    return <IconButton icon="add" accessibilityLabel={t('bookVisit')} onPress={openBooking} />;
  }

  const actions: MenuAction[] = [
    { label: t('bookVisit'), icon: 'calendar-outline', onPress: openBooking },
    {
      label: t('blockTime'),
      icon: 'ban-outline',
      onPress: () => navigation.navigate('BlockTime', { date }),
    },
  ];
  if (isOwner) {
    actions.push({
      label: t('calendarSettings'),
      icon: 'options-outline',
      onPress: () => navigation.navigate('CalendarSetup'),
    });
  }
  return (
    <IconButton
      icon="add"
      accessibilityLabel={t('add')}
      onPress={() => showActionMenu({ actions })}
    />
  );
}
