import { useTranslation } from 'react-i18next';

import type { TimeOff } from '../../api/generated';
import { showErrorToast, useConfirm } from '../../components/ui';
import { toWholeDaysPeriod } from '../../utils/calendarDates';
import { useCurrentUser } from '../useCurrentUser';
import type { Formatters } from '../useFormatters';
import { useIsOnline } from '../useIsOnline';
import { useBusinessFormatters } from './useBusinessTime';
import { useCatalog } from './useCalendar';
import { useDeleteTimeOff } from './useCalendarMutations';

interface TimeOffEntry {
  title: string;
  periodText: string;
  confirmRemoval: () => Promise<void>;
  canRemove: boolean;
  isRemoving: boolean;
}

function formatPeriod(
  { startsAt, endsAt }: TimeOff,
  timeZone: string,
  { formatDate, formatDateTime, formatTime, toCalendarDate }: Formatters,
): string {
  const firstDate = toCalendarDate(startsAt);
  // `endsAt` is exclusive, so an end at midnight belongs to the day before.
  const lastDate = toCalendarDate(new Date(Date.parse(endsAt) - 1));
  const wholeDays = toWholeDaysPeriod({ firstDate, lastDate }, timeZone);
  if (wholeDays.from === startsAt && wholeDays.to === endsAt) {
    return firstDate === lastDate
      ? formatDate(firstDate)
      : `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
  }
  return `${formatDateTime(startsAt)} – ${firstDate === lastDate ? formatTime(endsAt) : formatDateTime(endsAt)}`;
}

/** Returns the texts of a blocked period, and the action that unblocks it. */
export function useTimeOffEntry(timeOff: TimeOff): TimeOffEntry {
  const { t } = useTranslation('booking');
  const { timezone } = useCurrentUser().business;
  const periodText = formatPeriod(timeOff, timezone, useBusinessFormatters());
  const specialist = useCatalog().data?.specialists.find(({ id }) => id === timeOff.specialistId);
  const specialistText = timeOff.specialistId === null ? t('timeOff.everyone') : specialist?.name;
  const requestConfirmation = useConfirm();
  const isOnline = useIsOnline();
  const mutation = useDeleteTimeOff();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('timeOff.removeTitle'),
      message: t('timeOff.removeMessage', { period: periodText }),
      confirmLabel: t('timeOff.remove'),
    });
    if (isConfirmed) mutation.mutate(timeOff.id, { onError: showErrorToast });
  }

  return {
    title: [timeOff.note || t('timeOff.blocked'), specialistText].filter(Boolean).join(' · '),
    periodText,
    confirmRemoval,
    canRemove: isOnline && !mutation.isPending,
    isRemoving: mutation.isPending,
  };
}
