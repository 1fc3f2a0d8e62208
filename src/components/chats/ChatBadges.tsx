import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Chat } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { isAiPaused, isIndefinitePause } from '../../utils/chatPause';
import { NextVisitBadge } from '../customers/NextVisitBadge';
import { Badge } from '../ui';

function NeedsHumanBadge({ handedOffAt }: Pick<Chat, 'handedOffAt'>): ReactElement {
  const { t } = useTranslation('chats');
  const { formatDuration } = useFormatters();
  const now = useNow();
  const waitingMinutes = differenceInMinutes(now, handedOffAt ?? now);
  const label =
    waitingMinutes < 1
      ? t('badges.needsHuman')
      : t('badges.waiting', { duration: formatDuration(waitingMinutes) });
  return <Badge variant="danger" icon="hand-left" label={label} />;
}

function PauseBadge({ aiPausedUntil }: { aiPausedUntil: string }): ReactElement | null {
  const { t } = useTranslation('chats');
  const { formatDate, formatTime, getDayOffset } = useFormatters();
  const now = useNow();
  // Offline, no event reports the end of the pause.
  if (!isAiPaused({ aiPausedUntil }, now)) return null;
  if (isIndefinitePause(aiPausedUntil)) return <Badge icon="pause" label={t('badges.paused')} />;

  const endsToday = getDayOffset(aiPausedUntil, now) === 0;
  const time = endsToday
    ? formatTime(aiPausedUntil)
    : `${formatDate(aiPausedUntil, 'weekdayShort')} ${formatTime(aiPausedUntil)}`;
  return <Badge icon="pause" label={t('badges.pausedUntil', { time })} />;
}

/** The next visit gives way to the badges that call for attention. */
export function ChatBadges({ chat }: { chat: Chat }): ReactElement | null {
  const {
    needsHuman,
    handedOffAt,
    aiPausedUntil,
    customer: { nextVisitAt },
  } = chat;
  const isAiStopped = needsHuman || aiPausedUntil !== null;
  if (!isAiStopped && nextVisitAt === null) return null;

  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {needsHuman && <NeedsHumanBadge handedOffAt={handedOffAt} />}
      {aiPausedUntil !== null && <PauseBadge aiPausedUntil={aiPausedUntil} />}
      {!isAiStopped && nextVisitAt !== null && <NextVisitBadge startsAt={nextVisitAt} />}
    </View>
  );
}
