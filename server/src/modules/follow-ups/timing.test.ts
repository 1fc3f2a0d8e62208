import { addMinutes } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toLocalTime } from '../../zoned-time.ts';
import { DEFAULT_QUIET_HOURS } from './quiet-hours.ts';
import { planDelayedJob, planReminder } from './timing.ts';

const quietHours = { ...DEFAULT_QUIET_HOURS, timezone: 'Europe/Berlin' };
const noon = new Date('2027-01-14T12:00+01:00');

describe('planDelayedJob', () => {
  it('is due after the hours of the rule', () => {
    expect(planDelayedJob({ hours: 3, quietHours }, noon, noon).dueAt).toEqual(
      new Date('2027-01-14T15:00+01:00'),
    );
  });

  it.for([9, 15])('moves to 09:00 business time when %i hours end in quiet hours', (hours) => {
    expect(planDelayedJob({ hours, quietHours }, noon, noon).dueAt).toEqual(
      new Date('2027-01-15T09:00+01:00'),
    );
  });

  it('moves to 09:00 after the night in which daylight-saving time starts', () => {
    const evening = new Date('2027-03-27T20:30+01:00');

    expect(planDelayedJob({ hours: 1, quietHours }, evening, evening).dueAt).toEqual(
      new Date('2027-03-28T09:00+02:00'),
    );
  });

  it('respects quiet hours that do not span midnight', () => {
    const rule = { hours: 1, quietHours: { ...quietHours, startTime: '13:00', endTime: '15:00' } };

    expect(planDelayedJob(rule, noon, noon).dueAt).toEqual(new Date('2027-01-14T15:00+01:00'));
  });

  it('has no quiet hours when startTime equals endTime', () => {
    const rule = { hours: 12, quietHours: { ...quietHours, startTime: '00:00', endTime: '00:00' } };

    expect(planDelayedJob(rule, noon, noon).dueAt).toEqual(new Date('2027-01-15T00:00+01:00'));
  });

  it('is cancelled when it is more than a week late', () => {
    expect(
      planDelayedJob({ hours: 1, quietHours }, noon, new Date('2027-01-22T12:00+01:00')).reason,
    ).toBe('overdue');
  });
});

describe('planReminder', () => {
  const startsAt = new Date('2027-01-15T10:00+01:00');

  it('moves to the evening before when it falls in quiet hours', () => {
    expect(
      planReminder({ hours: 2, quietHours }, { startsAt, bookedAt: noon }, noon).dueAt,
    ).toEqual(new Date('2027-01-14T20:45+01:00'));
  });

  it('is cancelled when its quiet period has already started', () => {
    const night = new Date('2027-01-14T22:00+01:00');

    expect(
      planReminder({ hours: 2, quietHours }, { startsAt, bookedAt: night }, night).reason,
    ).toBe('quiet_hours');
  });

  it('is only ever scheduled in daytime, between now and the visit', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 720 }),
      fc.nat(525_600),
      fc.integer({ min: 1, max: 60_000 }),
      (hours, nowOffsetMinutes, noticeMinutes) => {
        const now = addMinutes(noon, nowOffsetMinutes);
        const visit = { startsAt: addMinutes(now, noticeMinutes), bookedAt: noon };

        const { state, dueAt } = planReminder({ hours, quietHours }, visit, now);

        const localTime = toLocalTime(dueAt, quietHours.timezone);
        return (
          state === 'cancelled' ||
          (localTime >= '09:00' && localTime < '21:00' && dueAt >= now && dueAt < visit.startsAt)
        );
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
