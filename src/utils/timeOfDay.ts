/** Converts `HH:mm` to minutes since midnight. */
export function parseTimeOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3, 5));
}

/** Converts minutes since midnight to `HH:mm`. */
export function toTimeOfDay(totalMinutes: number): string {
  return [Math.floor(totalMinutes / 60), totalMinutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
