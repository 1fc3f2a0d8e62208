import { LRUCache } from 'lru-cache';
import type { Visit } from '../../db/schema/booking.ts';
import type { ReplyLanguage } from '../../i18n/languages.ts';
import type { VisitChange } from '../notifications/notification.ts';
import { VISIT_TEXTS } from './visit-texts.ts';

export type DescribedVisit = Pick<Visit, 'serviceName' | 'specialistName' | 'startsAt'>;

export interface TextLocale {
  language: ReplyLanguage;
  timezone: string;
}

const formatters = new LRUCache<string, Intl.DateTimeFormat, TextLocale>({
  max: 200,
  memoMethod: (_key, _staleValue, { context: { language, timezone } }) =>
    new Intl.DateTimeFormat(language, {
      timeZone: timezone,
      weekday: 'long',
      month: 'long',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
});

/** For example "Friday, January 15 at 3:30 PM". */
export function formatVisitTime(startsAt: Date, locale: TextLocale): string {
  return formatters
    .memo(`${locale.language} ${locale.timezone}`, { context: locale })
    .format(startsAt);
}

export function describeVisit(
  { serviceName, specialistName, startsAt }: DescribedVisit,
  locale: TextLocale,
): string {
  return VISIT_TEXTS[locale.language].visit(
    serviceName,
    specialistName,
    formatVisitTime(startsAt, locale),
  );
}

export function describeVisitChange(
  change: VisitChange,
  visit: DescribedVisit,
  locale: TextLocale,
): string {
  return VISIT_TEXTS[locale.language][change](describeVisit(visit, locale));
}
