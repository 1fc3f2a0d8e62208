import type { Visit } from '../../db/schema/booking.ts';
import type { ReplyLanguage } from '../../i18n/languages.ts';
import { formatInstant } from '../../zoned-time.ts';
import type { VisitChange } from '../notifications/notification.ts';
import { VISIT_TEXTS } from './visit-texts.ts';

export type DescribedVisit = Pick<Visit, 'serviceName' | 'specialistName' | 'startsAt'>;

export interface TextLocale {
  language: ReplyLanguage;
  timezone: string;
}

/** For example "Friday, January 15 at 3:30 PM". */
export function formatVisitTime(startsAt: Date, { language, timezone }: TextLocale): string {
  return formatInstant(startsAt, language, {
    timeZone: timezone,
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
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
