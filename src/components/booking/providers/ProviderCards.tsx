import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Integration, IntegrationProvider } from '../../../api/generated';
import { useIntegrations } from '../../../hooks/booking/useIntegrations';
import { IntegrationCard } from '../../integrations/IntegrationCard';
import { QueryContent, SkeletonList } from '../../ui';
import { ConnectedProviderCard } from './ConnectedProviderCard';
import { ProviderTile } from './ProviderTile';

const PROVIDERS_BY_KIND: Record<Integration['kind'], IntegrationProvider[]> = {
  booking: ['built_in_calendar', 'easy_appointments'],
  crm: ['espocrm'],
};

interface ProviderCardProps {
  provider: IntegrationProvider;
  /** The one integration of the provider's kind that is not disconnected. */
  activeIntegration?: Integration;
}

function ProviderCard({ provider, activeIntegration }: ProviderCardProps): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();

  function connectProvider(): void {
    if (provider === 'built_in_calendar') navigation.navigate('CalendarSetup');
    else navigation.navigate('ConnectIntegration', { provider });
  }

  if (activeIntegration?.provider === provider) {
    return <ConnectedProviderCard integration={activeIntegration} />;
  }
  return (
    <IntegrationCard
      testID={`provider-card-${provider}`}
      tile={<ProviderTile provider={provider} />}
      title={t(`providers.${provider}.name`)}
      subtitle={
        activeIntegration
          ? t('integration.otherConnected', {
              name: t(`providers.${activeIntegration.provider}.name`),
            })
          : t(`providers.${provider}.tagline`)
      }
      status="disconnected"
      onConnect={activeIntegration ? undefined : connectProvider}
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
            activeIntegration={integrations.find(
              (integration) => integration.kind === kind && integration.status !== 'disconnected',
            )}
          />
        ))
      }
    </QueryContent>
  );
}
