import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateChat } from '../../hooks/chats/useUpdateChat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner, showErrorToast } from '../ui';

/** Explains "Not a customer" and undoes it. */
export function HiddenChatBanner({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation('chats');
  const isOnline = useIsOnline();
  const updateChat = useUpdateChat(chatId);
  return (
    <Banner
      variant="neutral"
      icon="eye-off"
      title={t('hidden.title')}
      message={t('hidden.message')}
      className="border-b border-border"
      action={{
        label: t('hidden.restore'),
        isLoading: updateChat.isPending,
        disabled: !isOnline,
        onPress: () => updateChat.mutate({ isHidden: false }, { onError: showErrorToast }),
      }}
    />
  );
}
