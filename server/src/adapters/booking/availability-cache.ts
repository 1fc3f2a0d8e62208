import { LRUCache } from 'lru-cache';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { BookingProviderError } from './booking-provider.ts';

const CACHE_TTL_MS = 60_000;
const MAX_ENTRY_COUNT = 500;

/** The availability responses of one site, and the request budget that they share. */
export interface AvailabilityCache {
  /** Concurrent calls with one key share one request. A failure is not cached. */
  getOrFetch(key: string, fetchStartTimes: () => Promise<Date[]>): Promise<Date[]>;
  clear(): void;
}

export function createAvailabilityCache(budget: {
  requestCount: number;
  windowSeconds: number;
}): AvailabilityCache {
  const entries = new LRUCache<string, Promise<Date[]>>({
    max: MAX_ENTRY_COUNT,
    ttl: CACHE_TTL_MS,
  });
  const rateLimiter = new RateLimiterMemory({
    points: budget.requestCount,
    duration: budget.windowSeconds,
  });

  async function fetchWithinBudget(fetchStartTimes: () => Promise<Date[]>): Promise<Date[]> {
    await rateLimiter.consume('availability').catch(() => {
      throw new BookingProviderError(
        'rate_limited',
        `availability requests exceed requestCount ${budget.requestCount} in windowSeconds ${budget.windowSeconds}`,
      );
    });
    return fetchStartTimes();
  }

  return {
    async getOrFetch(key, fetchStartTimes) {
      const cachedStartTimes = entries.get(key);
      if (cachedStartTimes) return cachedStartTimes;

      const startTimes = fetchWithinBudget(fetchStartTimes);
      entries.set(key, startTimes);
      try {
        return await startTimes;
      } catch (error) {
        entries.delete(key);
        throw error;
      }
    },
    clear() {
      entries.clear();
    },
  };
}
