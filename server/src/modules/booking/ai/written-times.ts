import type { WeeklyHours } from '../../../db/schema/businesses.ts';
import { toLocalTime } from '../../../zoned-time.ts';
import type { BookingContext } from './booking-types.ts';

const HOUR = String.raw`(?<![\d:]|\d[.,])(?:2[0-3]|[01]?\d)`;
const MINUTE = String.raw`[0-5]\d`;
const CLOCK = String.raw`${HOUR}(?:[:.h]${MINUTE})?(?!\d)`;

const TIME_PATTERN = new RegExp(
  [
    String.raw`${CLOCK}\s?(?:[ap]\.?\s?m|uhr|o['’]clock)(?!\p{L})`,
    String.raw`(?<=(?<!\p{L})(?:a las|às|pukul) )${CLOCK}`,
    String.raw`${HOUR}:${MINUTE}(?!\d)`,
    // "15h30" is a time in French and Portuguese, but "1h30" and "24h" are durations.
    String.raw`(?<!\d)(?:0?[7-9]|1\d|2[0-3])h(?:${MINUTE})?(?![\p{L}\d])`,
  ].join('|'),
  'giu',
);

/** Owners also write hours as "9-6" or "de 9 a 18". */
const RANGE_PATTERN = new RegExp(String.raw`(${CLOCK}) ?(?:[-–—]|\p{L}{1,5}) ?(${CLOCK})`, 'gu');

export interface TimeSources {
  /** The texts that the business wrote. */
  texts: string[];
  openingHours: WeeklyHours | null;
  booking: Pick<BookingContext, 'business' | 'upcomingVisits'>;
}

/** Returns the times of day in `text`, as written. A bare hour, as in "at 3", is not recognized. */
export function findTimes(text: string): string[] {
  return text.match(TIME_PATTERN) ?? [];
}

function findRangeLimits(text: string): string[] {
  return [...text.matchAll(RANGE_PATTERN)].flatMap((match) => match.slice(1));
}

/** Uses the 12-hour clock, so that "6", "6 pm" and "18:00" are equal. */
function normalizeTime(time: string): string {
  const [hour = '0', minute = '00'] = time.match(/\d+/g) ?? [];
  return `${Number(hour) % 12}:${minute}`;
}

function listKnownTimes({ texts, openingHours, booking }: TimeSources): string[] {
  return [
    ...texts.flatMap(findTimes),
    ...texts.flatMap(findRangeLimits),
    ...(openingHours ?? []).flatMap(({ startTime, endTime }) => [startTime, endTime]),
    ...booking.upcomingVisits
      .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
      .map((instant) => toLocalTime(instant, booking.business.timezone)),
  ];
}

/**
 * Returns the times in a reply without an action that none of `sources` has. Free and offered slots
 * are not sources, so the model can neither offer a time nor claim to have booked one.
 */
export function findUnverifiedTimes(reply: string, sources: TimeSources): string[] {
  const times = findTimes(reply);
  if (times.length === 0) return [];

  const knownTimes = new Set(listKnownTimes(sources).map(normalizeTime));
  return times.filter((time) => !knownTimes.has(normalizeTime(time)));
}
