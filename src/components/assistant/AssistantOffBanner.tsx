import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useAssistantConfig,
  useUpdateAssistantConfig,
} from '../../hooks/assistant/useAssistantConfig';
import { useIsOwner } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner, showErrorToast, type ButtonProps } from '../ui';

/** Renders nothing while the assistant is on. */
export function AssistantOffBanner(): ReactElement | null {
  const { t } = useTranslation('assistant');
  const { data: config } = useAssistantConfig();
  const updateConfig = useUpdateAssistantConfig();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  if (!config || config.isEnabled) return null;

  const enableAction: ButtonProps = {
    label: t('status.turnOn'),
    isLoading: updateConfig.isPending,
    disabled: !isOnline,
    onPress: () => updateConfig.mutate({ isEnabled: true }, { onError: showErrorToast }),
  };
  return (
    <Banner
      icon="pause-circle"
      title={t('status.offTitle')}
      message={t('status.off')}
      action={isOwner ? enableAction : undefined}
    />
  );
}
