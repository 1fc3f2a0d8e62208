import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Integration, IntegrationProvider } from '../../../api/generated';
import { useConnectIntegration, useIntegrations } from '../../../hooks/booking/useIntegrations';
import { IntegrationCard } from '../../integrations/IntegrationCard';
import { QueryContent, showErrorToast, SkeletonList } from '../../ui';
import { ConnectedProviderCard } from './ConnectedProviderCard';
import { ProviderTile } from './ProviderTile';

const PROVIDERS_BY_KIND: Record<Integration['kind'], IntegrationProvider[]> = {
  booking: ['built_in_calendar', 'easy_appointments'],
  crm: ['espocrm'],
};

interface ProviderCardProps {
  provider: IntegrationProvider;
  /** The integrations of the provider's kind, of which at most one is connected. */
  integrations: Integration[];
}

function ProviderCard({ provider, integrations }: ProviderCardProps): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const mutation = useConnectIntegration();
  const connected = integrations.find(({ status }) => status !== 'disconnected');
  const wasConnected = integrations.some((integration) => integration.provider === provider);

  function connectProvider(): void {
    if (provider !== 'built_in_calendar') {
      navigation.navigate('ConnectIntegration', { provider });
    } else if (wasConnected) {
      mutation.mutate({ provider }, { onError: showErrorToast });
    } else {
      navigation.navigate('CalendarSetup');
    }
  }

  if (connected?.provider === provider) return <ConnectedProviderCard integration={connected} />;
  return (
    <IntegrationCard
      testID={`provider-card-${provider}`}
      tile={<ProviderTile provider={provider} />}
      title={t(`providers.${provider}.name`)}
      subtitle={
        connected
          ? t('integration.otherConnected', { name: t(`providers.${connected.provider}.name`) })
          : t(`providers.${provider}.tagline`)
      }
      status={mutation.isPending ? 'connecting' : 'disconnected'}
      onConnect={connected ? undefined : connectProvider}
    />
  );
}

/** A card for each booking provider, or for each CRM. */
export function ProviderCards({ kind }: Pick<Integration, 'kind'>): ReactElement {
  const query = useIntegrations();
  const providers = PROVIDERS_BY_KIND[kind];
  return (
    <QueryContent
      query={query}
      isCompact
      skeleton={<SkeletonList rowCount={providers.length} className="p-0" />}
    >
      {(integrations) =>
        providers.map((provider) => (
          <ProviderCard
            key={provider}
            provider={provider}
            integrations={integrations.filter((integration) => integration.kind === kind)}
          />
        ))
      }
    </QueryContent>
  );
}
