import { useState, type ReactElement } from 'react';

import type { Channel, ChannelKind } from '../../api/generated';
import { useChannels } from '../../hooks/integrations/useChannels';
import { QueryContent } from '../ui';
import { ConnectedSummary } from './guides/ConnectedSummary';
import { InstagramGuide } from './guides/InstagramGuide';
import { TelegramAttachGuide } from './guides/TelegramAttachGuide';
import { TelegramTokenGuide } from './guides/TelegramTokenGuide';
import type { WhatsAppGuideProps } from './guides/WhatsAppCredentialsForm';
import { WhatsAppGuide } from './guides/WhatsAppGuide';

interface ChannelConnectGuideProps extends Pick<WhatsAppGuideProps, 'onDirtyChange'> {
  kind: ChannelKind;
  onDone: () => void;
}

/** The bot's token works, and the remaining steps are in the owner's Telegram settings. */
function needsAttaching({ kind, status, lastError }: Channel): boolean {
  return (
    kind === 'telegram_business' &&
    (status === 'connecting' ||
      lastError === 'account_detached' ||
      lastError === 'permission_missing')
  );
}

function GuidePages({
  kind,
  channels,
  onDone,
  onDirtyChange,
}: ChannelConnectGuideProps & { channels: Channel[] }): ReactElement {
  const [channelId, setChannelId] = useState(channels.find(needsAttaching)?.id);
  const channel = channels.find(({ id }) => id === channelId);
  const selectChannel = ({ id }: Channel): void => setChannelId(id);

  if (channel?.status === 'connected') {
    return <ConnectedSummary channel={channel} onDone={onDone} />;
  }
  if (channel && needsAttaching(channel)) return <TelegramAttachGuide channelId={channel.id} />;
  if (kind === 'whatsapp') {
    return <WhatsAppGuide onSubmitted={selectChannel} onDirtyChange={onDirtyChange} />;
  }
  if (kind === 'instagram') return <InstagramGuide onSubmitted={selectChannel} />;
  return (
    <TelegramTokenGuide
      kind={kind}
      hasExistingBot={channels.some(
        ({ status }) => status === 'error' || status === 'disconnected',
      )}
      onSubmitted={selectChannel}
    />
  );
}

/** The body of a Screen: the steps that connect one kind of channel, ending with its link to share. */
export function ChannelConnectGuide({ kind, ...handlers }: ChannelConnectGuideProps): ReactElement {
  const query = useChannels();
  return (
    <QueryContent query={query}>
      {(channels) => (
        <GuidePages
          key={kind}
          kind={kind}
          channels={channels.filter((channel) => channel.kind === kind)}
          {...handlers}
        />
      )}
    </QueryContent>
  );
}
