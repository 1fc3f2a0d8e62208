import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannels } from '../../hooks/integrations/useChannels';
import { useIsOwner } from '../../hooks/useCurrentUser';
import { Banner } from '../ui';

interface ChannelErrorBannerProps {
  className?: string;
}

/** Renders nothing while every channel works. */
export function ChannelErrorBanner({ className }: ChannelErrorBannerProps): ReactElement | null {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { data: channels = [] } = useChannels();
  const failedChannels = channels.filter(({ status }) => status === 'error');
  const [firstChannel] = failedChannels;
  if (!firstChannel) return null;

  const fixAction = {
    label: t('banner.action'),
    onPress: (): void => navigation.navigate('Integrations'),
  };
  return (
    <Banner
      variant="danger"
      icon="alert-circle"
      title={t('banner.title', {
        count: failedChannels.length,
        name: t(`kinds.${firstChannel.kind}.name`),
      })}
      message={isOwner ? t('banner.ownerMessage') : t('banner.staffMessage')}
      action={isOwner ? fixAction : undefined}
      className={className}
    />
  );
}
