import { addHours, max, subHours, subMinutes } from 'date-fns';
import type { FollowUpReason } from '../../db/schema/follow-ups.ts';
import { findQuietPeriod, type ZonedQuietHours } from './quiet-hours.ts';

// Leaves time for delivery retries before the quiet period starts.
const QUIET_PERIOD_MARGIN_MINUTES = 15;

// A thank-you for a visit that is marked as completed weeks later would puzzle the customer.
const MAX_DELAY_HOURS = 7 * 24;

interface TimingRule {
  hours: number;
  quietHours: ZonedQuietHours;
}

/** The columns of a job that planning decides. */
export type JobPlan =
  | { state: 'scheduled'; dueAt: Date; reason: null }
  | { state: 'cancelled'; dueAt: Date; reason: FollowUpReason };

/** Plans a no_reply or post_visit job: `hours` after triggeredAt, or when quiet hours end. */
export function planDelayedJob(rule: TimingRule, triggeredAt: Date, now: Date): JobPlan {
  const nominalDueAt = addHours(triggeredAt, rule.hours);
  if (now > addHours(nominalDueAt, MAX_DELAY_HOURS)) {
    return { state: 'cancelled', dueAt: nominalDueAt, reason: 'overdue' };
  }
  const dueAt = max([nominalDueAt, now]);
  return {
    state: 'scheduled',
    dueAt: findQuietPeriod(dueAt, rule.quietHours)?.endsAt ?? dueAt,
    reason: null,
  };
}

/** Plans a reminder: `hours` before the visit, or shortly before quiet hours start. */
export function planReminder(
  rule: TimingRule,
  visit: { startsAt: Date; bookedAt: Date },
  now: Date,
): JobPlan {
  const nominalDueAt = subHours(visit.startsAt, rule.hours);
  if (nominalDueAt <= visit.bookedAt) {
    return { state: 'cancelled', dueAt: nominalDueAt, reason: 'booked_too_late' };
  }
  const dueAt = max([nominalDueAt, now]);
  const quietPeriod = findQuietPeriod(dueAt, rule.quietHours);
  if (!quietPeriod) return { state: 'scheduled', dueAt, reason: null };
  if (quietPeriod.startsAt <= now) return { state: 'cancelled', dueAt, reason: 'quiet_hours' };

  const earlierDueAt = subMinutes(quietPeriod.startsAt, QUIET_PERIOD_MARGIN_MINUTES);
  return { state: 'scheduled', dueAt: max([earlierDueAt, now]), reason: null };
}
