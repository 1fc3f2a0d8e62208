import type { WeeklyInterval } from './weeklyHours';

/** Regions whose working week runs from Sunday to Thursday. */
const SUNDAY_START_REGIONS = new Set<string | null>([
  'BH',
  'DZ',
  'EG',
  'IL',
  'IQ',
  'JO',
  'KW',
  'OM',
  'QA',
  'SA',
]);

const TYPICAL_HOURS = {
  salon: { weekdays: [2, 3, 4, 5, 6], startTime: '09:00', endTime: '18:00' },
  clinic: { weekdays: [1, 2, 3, 4, 5], startTime: '08:00', endTime: '17:00' },
  fitness: { weekdays: [1, 2, 3, 4, 5, 6], startTime: '07:00', endTime: '21:00' },
  other: { weekdays: [1, 2, 3, 4, 5], startTime: '09:00', endTime: '17:00' },
};

export function getTypicalOpeningHours(
  businessType: keyof typeof TYPICAL_HOURS,
  regionCode: string | null,
): WeeklyInterval[] {
  const { weekdays, ...times } = TYPICAL_HOURS[businessType];
  const weekdayOffset = SUNDAY_START_REGIONS.has(regionCode) ? -1 : 0;
  return weekdays.map((weekday) => ({ weekday: weekday + weekdayOffset, ...times }));
}
