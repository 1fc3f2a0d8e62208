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
  onBook,
}: {
  provider: IntegrationProvider;
  date: string;
  onBook: () => void;
}): ReactElement {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const showActionMenu = useActionMenu();

  if (provider !== 'built_in_calendar') {
    return <IconButton icon="add" accessibilityLabel={t('bookVisit')} onPress={onBook} />;
  }

  const actions: MenuAction[] = [
    { label: t('bookVisit'), icon: 'calendar-outline', onPress: onBook },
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
