import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefreshControlProps } from 'react-native';

import type { Channel } from '../../api/generated';
import { useChannels } from '../../hooks/integrations/useChannels';
import { useIsOwner } from '../../hooks/useCurrentUser';
import { useLinkActions } from '../../hooks/useLinkActions';
import {
  ChannelsIllustration,
  EmptyState,
  QueryContent,
  SkeletonList,
  type ButtonProps,
} from '../ui';

interface NoChatsStateProps {
  refreshControl: ReactElement<RefreshControlProps>;
}

/** What a business without any chat should do next. */
export function NoChatsState({ refreshControl }: NoChatsStateProps): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { shareLink } = useLinkActions();
  const channelsQuery = useChannels();

  function getNextStep(channels: Channel[]): { message: string; action?: ButtonProps } {
    const activeChannel = channels.find(
      ({ status }) => status === 'connected' || status === 'error',
    );
    if (!activeChannel) {
      if (!isOwner) return { message: t('empty.askOwner') };
      return {
        message: t('empty.connectPrompt'),
        action: { label: t('empty.connect'), onPress: () => navigation.navigate('Integrations') },
      };
    }

    const { shareUrl } = activeChannel;
    if (shareUrl === null) return { message: t('empty.waiting') };
    return {
      message: t('empty.waiting'),
      action: {
        label: t('empty.share'),
        icon: 'share-outline',
        onPress: () => shareLink(shareUrl),
      },
    };
  }

  return (
    <QueryContent query={channelsQuery} skeleton={<SkeletonList variant="row" />}>
      {(channels) => (
        <EmptyState
          illustration={<ChannelsIllustration />}
          title={t('empty.title')}
          refreshControl={refreshControl}
          secondaryAction={{
            label: t('empty.tryAssistant'),
            onPress: () =>
              navigation.navigate('Main', {
                screen: 'Tabs',
                params: { screen: 'Assistant', params: { tab: 'test' } },
              }),
          }}
          {...getNextStep(channels)}
        />
      )}
    </QueryContent>
  );
}
