import { addMinutes, isSameDay } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chat, ChatChanges } from '../../api/generated';
import { useUpdateChat } from '../../hooks/chats/useUpdateChat';
import type { AiStatus } from '../../hooks/thread/useAiStatus';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { INDEFINITE_PAUSE_END, isIndefinitePause } from '../../utils/chatPause';
import { getFirstName } from '../../utils/getFirstName';
import { Button, ListGroup, ListRow, OfflineBanner, Sheet, showErrorToast, Spinner } from '../ui';

const PAUSE_OPTIONS = [
  { key: 'halfHour', icon: 'time-outline', minutes: 30 },
  { key: 'twoHours', icon: 'time-outline', minutes: 2 * 60 },
  { key: 'day', icon: 'moon-outline', minutes: 24 * 60 },
  { key: 'indefinite', icon: 'pause-circle-outline', minutes: null },
] as const;

type PauseOption = (typeof PAUSE_OPTIONS)[number];

/** A null `option` resumes the AI. The server's clock sets the end of a timed pause. */
function getChatChanges(option: PauseOption | null): ChatChanges {
  if (option === null) return { aiPausedUntil: null };
  if (option.minutes === null) return { aiPausedUntil: INDEFINITE_PAUSE_END };
  return { aiPauseMinutes: option.minutes };
}

interface PauseSheetProps {
  chat: Chat;
  aiStatus: AiStatus;
  isOpen: boolean;
  onClose: () => void;
}

export function PauseSheet({ chat, aiStatus, isOpen, onClose }: PauseSheetProps): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const { formatTime } = useFormatters();
  const now = useNow();
  const isOnline = useIsOnline();
  const { mutate: updateChat, isPending } = useUpdateChat(chat.id);
  const [selectedOption, setSelectedOption] = useState<PauseOption | null>(null);

  function describePauseEnd(pauseEnd: string): string {
    if (isIndefinitePause(pauseEnd)) return t('pause.until.resumed');
    return t(isSameDay(pauseEnd, now) ? 'pause.until.today' : 'pause.until.tomorrow', {
      time: formatTime(pauseEnd),
    });
  }

  function selectOption(option: PauseOption | null): void {
    setSelectedOption(option);
    updateChat(getChatChanges(option), { onSuccess: onClose, onError: showErrorToast });
  }

  const description = t(`pause.description.${aiStatus}`, {
    name: getFirstName(chat.customer.name),
    until: chat.aiPausedUntil === null ? '' : describePauseEnd(chat.aiPausedUntil),
  });

  if (aiStatus === 'unavailable') {
    return (
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('pause.unavailableTitle')}
        description={description}
        footer={<Button variant="secondary" label={t('common:actions.close')} onPress={onClose} />}
      />
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(aiStatus === 'paused' ? 'pause.pausedTitle' : 'pause.title')}
      description={description}
    >
      <OfflineBanner message={t('pause.offline')} className="rounded-xl" />
      {aiStatus === 'paused' && (
        <Button
          icon="sparkles"
          label={t('pause.resume')}
          isLoading={isPending && selectedOption === null}
          disabled={!isOnline}
          onPress={() => selectOption(null)}
        />
      )}
      <ListGroup variant="plain">
        {PAUSE_OPTIONS.map((option) => (
          <ListRow
            key={option.key}
            icon={option.icon}
            title={t(`pause.options.${option.key}`)}
            value={
              option.minutes === null
                ? undefined
                : describePauseEnd(addMinutes(now, option.minutes).toISOString())
            }
            trailing={isPending && selectedOption === option && <Spinner />}
            disabled={!isOnline || isPending}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
