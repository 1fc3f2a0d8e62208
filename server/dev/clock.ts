import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { Clock } from '../src/clock.ts';

export interface AdjustableClock extends Clock {
  setTime(time: Date): void;
}

/** A running clock whose offset from real time is kept in offsetFilePath across restarts. */
export function createDevClock(offsetFilePath: string): AdjustableClock {
  let offsetMs = existsSync(offsetFilePath) ? Number(readFileSync(offsetFilePath, 'utf8')) : 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = time.getTime() - Date.now();
      writeFileSync(offsetFilePath, String(offsetMs));
    },
  };
}
