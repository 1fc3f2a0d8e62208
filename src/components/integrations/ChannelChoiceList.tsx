import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChannelKind, ChannelList } from '../../api/generated';
import { useChannelList } from '../../hooks/integrations/useChannels';
import { ChannelIcon, QueryContent, SkeletonList } from '../ui';
import { ChannelCard } from './ChannelCard';
import { IntegrationCard } from './IntegrationCard';

const DISPLAYED_KINDS: ChannelKind[] = [
  'whatsapp',
  'telegram_bot',
  'telegram_business',
  'instagram',
];

interface ChannelChoiceListProps {
  onSelect: (kind: ChannelKind) => void;
}

/** A card for each active channel, and a Connect card for each kind that has none. */
export function ChannelChoiceList({ onSelect }: ChannelChoiceListProps): ReactElement {
  const { t } = useTranslation('integrations');
  const query = useChannelList();

  function renderCards(
    { items, unavailableKinds }: ChannelList,
    kind: ChannelKind,
  ): ReactElement | ReactElement[] {
    const openGuide = (): void => onSelect(kind);
    const channels = items.filter(
      (channel) => channel.kind === kind && channel.status !== 'disconnected',
    );
    if (channels.length > 0)
      return channels.map((channel) => (
        <ChannelCard key={channel.id} channel={channel} onOpenGuide={openGuide} />
      ));

    const name = t(`kinds.${kind}.name`);
    const availabilityProps = unavailableKinds.includes(kind)
      ? { message: t('unavailable', { name }) }
      : { onConnect: openGuide };
    return (
      <IntegrationCard
        key={kind}
        tile={<ChannelIcon kind={kind} />}
        title={name}
        subtitle={t(`kinds.${kind}.description`)}
        status="disconnected"
        testID={`channel-card-${kind}`}
        {...availabilityProps}
      />
    );
  }

  return (
    <QueryContent query={query} isCompact skeleton={<SkeletonList className="p-0" />}>
      {(list) => (
        <View className="gap-3">{DISPLAYED_KINDS.flatMap((kind) => renderCards(list, kind))}</View>
      )}
    </QueryContent>
  );
}
