/** The `aiPausedUntil` of a pause that lasts until a member resumes the AI. */
export const INDEFINITE_PAUSE_END = '9999-01-01T00:00:00.000Z';

const MIN_INDEFINITE_YEAR = 2100;

export function isIndefinitePause(aiPausedUntil: string): boolean {
  return new Date(aiPausedUntil).getUTCFullYear() >= MIN_INDEFINITE_YEAR;
}

export function isAiPaused(
  { aiPausedUntil }: { aiPausedUntil: string | null },
  now: Date,
): boolean {
  return aiPausedUntil !== null && new Date(aiPausedUntil) > now;
}
