import type { BookingContext, ServiceSlot } from './booking-types.ts';

/** The prompt names list items by a prefix and a position, since models miscopy UUIDs. */
const PREFIXES = { service: 'S', specialist: 'P', visit: 'V', slot: 'T' };

type ItemKind = keyof typeof PREFIXES;

export function formatShortId(kind: ItemKind, index: number): string {
  return `${PREFIXES[kind]}${index + 1}`;
}

export function findByShortId<Item>(
  kind: ItemKind,
  items: Item[],
  shortId: string | null,
): Item | undefined {
  return items.find((_item, index) => formatShortId(kind, index) === shortId?.trim().toUpperCase());
}

/** Offered and nearest slots share one sequence of ids. */
export function listPromptSlots({ offer, nearestSlots }: BookingContext): ServiceSlot[] {
  return [...(offer?.slots ?? []), ...nearestSlots];
}
