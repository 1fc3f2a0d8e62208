import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectIntegration } from '../../../hooks/booking/useIntegrations';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { EmptyState, showErrorToast } from '../../ui';

/** A disconnected built-in calendar keeps its services and specialists, so it needs no set-up. */
export function ReconnectCalendarState(): ReactElement {
  const { t } = useTranslation(['booking', 'integrations']);
  const isOnline = useIsOnline();
  const mutation = useConnectIntegration();
  return (
    <EmptyState
      icon="calendar"
      title={t('calendar.disconnectedTitle')}
      message={t('calendar.disconnectedMessage')}
      action={{
        label: t('integrations:actions.reconnect'),
        isLoading: mutation.isPending,
        disabled: !isOnline,
        onPress: () =>
          mutation.mutate({ provider: 'built_in_calendar' }, { onError: showErrorToast }),
      }}
    />
  );
}
