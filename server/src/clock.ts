/** The time that business rules compare rows with. Leases and deadlines use database time. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
