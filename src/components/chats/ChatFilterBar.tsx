import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChatFilters } from '../../api/chatCache';
import { useChatCounts } from '../../hooks/chats/useChatCounts';
import { useChannels } from '../../hooks/integrations/useChannels';
import { ChannelIcon, Chip, ChipRow, IconTile, ListGroup, ListRow, Sheet } from '../ui';

const CHANNEL_ICON_SIZE = 36;

interface ChatFilterBarProps {
  filters: ChatFilters;
  onChange: (changes: ChatFilters) => void;
}

function ChannelFilter({ filters, onChange }: ChatFilterBarProps): ReactElement {
  const { t } = useTranslation(['chats', 'integrations']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: channels = [] } = useChannels();
  const selectedChannel = channels.find(({ id }) => id === filters.channelId);

  function selectChannel(channelId: string | undefined): void {
    setIsSheetOpen(false);
    onChange({ channelId });
  }

  return (
    <>
      <Chip
        label={
          selectedChannel
            ? t(`integrations:kinds.${selectedChannel.kind}.name`)
            : t('filters.channel')
        }
        trailingIcon="chevron-down"
        isSelected={filters.channelId !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('filters.channelTitle')}
      >
        <ListGroup variant="plain">
          <ListRow
            leading={<IconTile icon="chatbubbles" variant="accent" size={CHANNEL_ICON_SIZE} />}
            title={t('filters.allChannels')}
            isSelected={!selectedChannel}
            onPress={() => selectChannel(undefined)}
          />
          {channels.map(({ id, kind, accountName }) => (
            <ListRow
              key={id}
              leading={<ChannelIcon kind={kind} size={CHANNEL_ICON_SIZE} />}
              title={t(`integrations:kinds.${kind}.name`)}
              subtitle={accountName}
              isSelected={id === filters.channelId}
              onPress={() => selectChannel(id)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

export function ChatFilterBar({ filters, onChange }: ChatFilterBarProps): ReactElement {
  const { t } = useTranslation('chats');
  const counts = useChatCounts();

  function renderToggle(
    filter: 'needsHuman' | 'unread' | 'aiPaused' | 'hidden',
    count?: number,
  ): ReactElement {
    const isSelected = filters[filter] === true;
    return (
      <Chip
        role="checkbox"
        label={t(`filters.${filter}`)}
        count={count}
        isSelected={isSelected}
        onPress={() => onChange({ [filter]: isSelected ? undefined : true })}
      />
    );
  }

  return (
    <ChipRow>
      {renderToggle('needsHuman', counts.needsHuman)}
      {renderToggle('unread')}
      <ChannelFilter filters={filters} onChange={onChange} />
      {renderToggle('aiPaused')}
      {(counts.hidden > 0 || filters.hidden) && renderToggle('hidden')}
    </ChipRow>
  );
}
