import { differenceInMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chat } from '../../api/generated';
import { useUpdateChat } from '../../hooks/chats/useUpdateChat';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { Banner, showErrorToast } from '../ui';

export function HandoffBanner({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('thread');
  const { formatDuration } = useFormatters();
  const now = useNow();
  const isOnline = useIsOnline();
  const { mutate: updateChat, isPending } = useUpdateChat(chat.id);
  const waitMinutes = Math.max(1, differenceInMinutes(now, chat.handedOffAt ?? chat.lastMessageAt));
  const reason =
    chat.handoffReason === null ? undefined : t(`handoff.reasons.${chat.handoffReason}`);

  function handBackToAi(): void {
    updateChat({ needsHuman: false }, { onError: showErrorToast });
  }

  return (
    <Banner
      variant="danger"
      icon="hand-left"
      title={t('handoff.title', { duration: formatDuration(waitMinutes) })}
      message={reason}
      announcement={reason ?? t('header.ai.waiting')}
      action={{
        label: t('handoff.handBack'),
        isLoading: isPending,
        disabled: !isOnline,
        onPress: handBackToAi,
        className: 'max-w-[24%]',
      }}
    />
  );
}
