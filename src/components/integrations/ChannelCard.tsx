import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Channel, ChannelErrorCode } from '../../api/generated';
import { useChannelActions } from '../../hooks/integrations/useChannelActions';
import { useFormatters } from '../../hooks/useFormatters';
import { useLinkActions } from '../../hooks/useLinkActions';
import { ChannelIcon, type ButtonProps, type MenuAction } from '../ui';
import { IntegrationCard } from './IntegrationCard';

/** New credentials would not help with these. They end at the platform. */
const PLATFORM_SIDE_ERRORS: ChannelErrorCode[] = [
  'unreachable',
  'account_restricted',
  'payment_required',
];

interface ChannelCardProps {
  channel: Channel;
  onOpenGuide: () => void;
}

export function ChannelCard({ channel, onOpenGuide }: ChannelCardProps): ReactElement {
  const { t } = useTranslation('integrations');
  const { checkConnection, isChecking, confirmDisconnect, isDisconnecting } =
    useChannelActions(channel);
  const { shareLink, copyText } = useLinkActions();
  const { formatDateTime } = useFormatters();
  const { kind, status, accountName, shareUrl, lastError, lastErrorAt } = channel;

  const cardProps = {
    tile: <ChannelIcon kind={kind} />,
    title: t(`kinds.${kind}.name`),
    subtitle: accountName,
    status,
    testID: `channel-card-${kind}`,
  };
  const disconnectAction = { label: t('actions.disconnect'), onPress: confirmDisconnect };
  const disconnectButton: ButtonProps = {
    ...disconnectAction,
    variant: 'ghost',
    tone: 'danger',
    isLoading: isDisconnecting,
  };

  if (lastError !== null) {
    const reason = t(`errors.${lastError}`, { platform: t(`kinds.${kind}.platform`) });
    const repairButton = PLATFORM_SIDE_ERRORS.includes(lastError)
      ? { label: t('actions.checkAgain'), onPress: checkConnection, isLoading: isChecking }
      : { label: t('actions.reconnect'), onPress: onOpenGuide };
    return (
      <IntegrationCard
        {...cardProps}
        message={
          lastErrorAt ? t('errorSince', { reason, time: formatDateTime(lastErrorAt) }) : reason
        }
        actions={[repairButton, disconnectButton]}
      />
    );
  }

  if (status === 'connecting') {
    return (
      <IntegrationCard
        {...cardProps}
        message={t('unfinishedSetup')}
        actions={[{ label: t('actions.finishSetup'), onPress: onOpenGuide }, disconnectButton]}
      />
    );
  }

  const linkActions: MenuAction[] = shareUrl
    ? [
        { label: t('links.share'), icon: 'share-outline', onPress: () => shareLink(shareUrl) },
        { label: t('links.copy'), icon: 'copy-outline', onPress: () => copyText(shareUrl) },
      ]
    : [];
  return (
    <IntegrationCard
      {...cardProps}
      isBusy={isChecking || isDisconnecting}
      menuActions={[
        ...linkActions,
        { label: t('actions.check'), icon: 'pulse-outline', onPress: checkConnection },
        { ...disconnectAction, icon: 'unlink-outline', isDestructive: true },
      ]}
    />
  );
}
