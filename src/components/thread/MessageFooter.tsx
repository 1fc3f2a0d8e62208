import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon } from '../ui';
import { AiSourcesLabel, hasSources } from './AiSourcesLabel';
import { FooterLine, FooterText, StatusIcon } from './FooterLine';

function getSenderLabel(
  t: TFunction<'thread'>,
  { sender, staffName, purpose }: Message,
): string | null {
  if (sender === 'customer') return null;
  if (purpose === 'follow_up') return t('sender.followUp');
  return staffName ?? t(`sender.${sender}`);
}

/** Says who sent a message and when, how far it got, and what the AI based it on. */
export function MessageFooter({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation('thread');
  const { formatTime } = useFormatters();
  const { sender, sources, status } = message;
  const time = formatTime(message.createdAt);

  if (hasSources(sources)) {
    return (
      <AiSourcesLabel key={message.id} sources={sources}>
        <FooterText parts={[time]} />
        <StatusIcon status={status} />
      </AiSourcesLabel>
    );
  }

  return (
    <FooterLine isIncoming={sender === 'customer'}>
      {sender === 'ai' && <Icon name="sparkles" size={13} tone="accent" />}
      {message.purpose === 'follow_up' && <Icon name="alarm-outline" size={14} tone="muted" />}
      <FooterText
        parts={[getSenderLabel(t, message), message.editedAt && t('status.edited'), time]}
      />
      {sender !== 'customer' && <StatusIcon status={status} />}
    </FooterLine>
  );
}
