import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Integration } from '../../../api/generated';
import { useDisconnectIntegration } from '../../../hooks/booking/useIntegrations';
import { useFormatters } from '../../../hooks/useFormatters';
import { IntegrationCard } from '../../integrations/IntegrationCard';
import { showErrorToast, useConfirm, type MenuAction } from '../../ui';
import { ProviderTile } from './ProviderTile';

export function ConnectedProviderCard({ integration }: { integration: Integration }): ReactElement {
  const { t } = useTranslation(['booking', 'integrations']);
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatters();
  const requestConfirmation = useConfirm();
  const mutation = useDisconnectIntegration();
  const { id, kind, provider, status, lastError, lastSyncAt, mismatchedTimezone } = integration;
  const name = t(`providers.${provider}.name`);
  const disconnectLabel = t('integrations:actions.disconnect');

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('integration.disconnectTitle', { name }),
      message: t(`integration.disconnectMessage.${kind}`),
      confirmLabel: disconnectLabel,
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(id, { onError: showErrorToast });
  }

  const cardProps = {
    tile: <ProviderTile provider={provider} />,
    title: name,
    status,
    isBusy: mutation.isPending,
    testID: `provider-card-${provider}`,
  };
  const disconnectAction: MenuAction = {
    label: disconnectLabel,
    icon: 'unlink-outline',
    isDestructive: true,
    onPress: confirmDisconnect,
  };
  const settingsAction: MenuAction = {
    label: t('integration.settings'),
    icon: 'options-outline',
    onPress: () => navigation.navigate('CalendarSetup'),
  };

  if (provider === 'built_in_calendar') {
    return (
      <IntegrationCard
        {...cardProps}
        subtitle={t('integration.builtInSubtitle')}
        menuActions={[settingsAction, disconnectAction]}
      />
    );
  }

  const subtitle =
    lastSyncAt === null
      ? t('integration.notSynced')
      : t('integration.lastSync', { time: formatTimestamp(lastSyncAt) });
  const credentialsAction: MenuAction = {
    label: t('integration.changeCredentials'),
    icon: 'key-outline',
    onPress: () => navigation.navigate('ConnectIntegration', { provider }),
  };

  if (lastError !== null) {
    return (
      <IntegrationCard
        {...cardProps}
        subtitle={subtitle}
        message={t(`integration.errors.${lastError}`, { name })}
        actions={[
          { label: t('integrations:actions.reconnect'), onPress: credentialsAction.onPress },
          {
            label: disconnectLabel,
            variant: 'ghost',
            tone: 'danger',
            isLoading: mutation.isPending,
            onPress: confirmDisconnect,
          },
        ]}
      />
    );
  }
  return (
    <IntegrationCard
      {...cardProps}
      subtitle={subtitle}
      message={
        mismatchedTimezone === null
          ? undefined
          : t('integration.timezoneWarning', { timezone: mismatchedTimezone })
      }
      menuActions={[
        ...(kind === 'booking' ? [settingsAction] : []),
        credentialsAction,
        disconnectAction,
      ]}
    />
  );
}
