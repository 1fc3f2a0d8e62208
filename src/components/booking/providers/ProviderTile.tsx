import type { ReactElement } from 'react';

import type { IntegrationProvider } from '../../../api/generated';
import { IconTile, type IconTileProps } from '../../ui';

const PROVIDER_TILES: Record<IntegrationProvider, IconTileProps> = {
  built_in_calendar: { icon: 'today', variant: 'accent' },
  easy_appointments: { icon: 'calendar', variant: 'olive' },
  espocrm: { icon: 'people', variant: 'stone' },
};

export function ProviderTile({
  provider,
  size,
}: {
  provider: IntegrationProvider;
  size?: number;
}): ReactElement {
  return <IconTile {...PROVIDER_TILES[provider]} size={size} />;
}
