import type { ReactElement, ReactNode } from 'react';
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

interface KindCardsProps {
  kind: ChannelKind;
  list: ChannelList;
  onOpenGuide: () => void;
}

function KindCards({ kind, list, onOpenGuide }: KindCardsProps): ReactNode {
  const { t } = useTranslation('integrations');
  const activeChannels = list.items.filter(
    (channel) => channel.kind === kind && channel.status !== 'disconnected',
  );
  if (activeChannels.length > 0) {
    return activeChannels.map((channel) => (
      <ChannelCard key={channel.id} channel={channel} onOpenGuide={onOpenGuide} />
    ));
  }

  const name = t(`kinds.${kind}.name`);
  const isAvailable = !list.unavailableKinds.includes(kind);
  return (
    <IntegrationCard
      tile={<ChannelIcon kind={kind} />}
      title={name}
      subtitle={t(`kinds.${kind}.description`)}
      status="disconnected"
      message={isAvailable ? undefined : t('unavailable', { name })}
      onConnect={isAvailable ? onOpenGuide : undefined}
      testID={`channel-card-${kind}`}
    />
  );
}

interface ChannelChoiceListProps {
  onSelect: (kind: ChannelKind) => void;
}

/** A card for each active channel, and a Connect card for each kind that has none. */
export function ChannelChoiceList({ onSelect }: ChannelChoiceListProps): ReactElement {
  const query = useChannelList();
  return (
    <QueryContent query={query} isCompact skeleton={<SkeletonList className="p-0" />}>
      {(list) => (
        <View className="gap-3">
          {DISPLAYED_KINDS.map((kind) => (
            <KindCards key={kind} kind={kind} list={list} onOpenGuide={() => onSelect(kind)} />
          ))}
        </View>
      )}
    </QueryContent>
  );
}
