import type { UpdateVisitRequest, Visit } from '../api/generated';

export type SettableVisitStatus = UpdateVisitRequest['status'];

/** Whether the visit is still expected to take place, or has ended without being marked. */
export function isVisitActive({ status }: Pick<Visit, 'status'>): boolean {
  return status === 'booked' || status === 'confirmed';
}

/** Returns the statuses that a member can give the visit now, including corrections. */
export function getNextStatuses(
  { status, startsAt }: Pick<Visit, 'status' | 'startsAt'>,
  now: Date,
): SettableVisitStatus[] {
  if (status === 'cancelled') return [];
  const hasStarted = new Date(startsAt) <= now;
  const candidates: SettableVisitStatus[] = hasStarted
    ? ['completed', 'no_show']
    : ['confirmed', 'booked'];
  return candidates.filter((candidate) => candidate !== status);
}

export function sortByStart<Item extends { startsAt: string }>(items: Item[]): Item[] {
  return [...items].sort(
    (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
  );
}

/** Each group starts with the visit that is nearest to `now`. */
export function splitVisits(visits: Visit[], now: Date): { upcoming: Visit[]; past: Visit[] } {
  const sortedVisits = sortByStart(visits);
  return {
    upcoming: sortedVisits.filter(({ endsAt }) => new Date(endsAt) > now),
    past: sortedVisits.filter(({ endsAt }) => new Date(endsAt) <= now).reverse(),
  };
}
