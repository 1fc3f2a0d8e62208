import { isEqual, min } from 'date-fns';
import type { Visit } from '../../db/schema/booking.ts';
import type { FollowUpJob, FollowUpReason, FollowUpTrigger } from '../../db/schema/follow-ups.ts';
import type { Integration } from '../../db/schema/integrations.ts';
import type { EnabledRule } from './enabled-rules.ts';
import type { JobValues } from './job-rows.ts';
import { planDelayedJob, planReminder, type JobPlan } from './timing.ts';

export interface PlannedVisit extends Visit {
  integrationStatus: Integration['status'];
  areFollowUpsEnabled: boolean;
}

/** Returns why a rule with `trigger` does not apply to the visit, or null if it does. */
function findExclusionReason(
  trigger: FollowUpTrigger,
  visit: PlannedVisit,
  now: Date,
): FollowUpReason | null {
  if (visit.status === 'cancelled') return 'visit_cancelled';
  if (trigger === 'post_visit') {
    return visit.status === 'completed' && !visit.isImportedHistory ? null : 'visit_not_completed';
  }
  if (visit.integrationStatus === 'disconnected') return 'calendar_disconnected';
  const isExpected = visit.status === 'booked' || visit.status === 'confirmed';
  return isExpected && visit.startsAt > now ? null : 'visit_started';
}

function isPlannedForCurrentTime(job: FollowUpJob, visit: Visit): boolean {
  return job.visitStartsAt !== null && isEqual(job.visitStartsAt, visit.startsAt);
}

/** A visit gets one post_visit message, and one reminder for each time that it is booked at. */
function hasBeenAttempted(job: FollowUpJob, visit: Visit): boolean {
  const isFinished = job.state === 'sent' || job.state === 'failed';
  return isFinished && (job.trigger === 'post_visit' || isPlannedForCurrentTime(job, visit));
}

function getTriggeredAt(
  trigger: FollowUpTrigger,
  visit: Visit,
  jobs: FollowUpJob[],
  now: Date,
): Date {
  const currentJob = jobs.find((job) => isPlannedForCurrentTime(job, visit));
  if (currentJob) return currentJob.triggeredAt;
  if (trigger === 'post_visit') return min([visit.endsAt, now]);
  // Jobs for another start time mean that the visit has just been moved, which counts as a booking.
  return jobs.length > 0 ? now : visit.createdAt;
}

function planJob(rule: EnabledRule, visit: PlannedVisit, triggeredAt: Date, now: Date): JobPlan {
  const plan =
    rule.trigger === 'reminder'
      ? planReminder(rule, { startsAt: visit.startsAt, bookedAt: triggeredAt }, now)
      : planDelayedJob(rule, triggeredAt, now);
  return visit.areFollowUpsEnabled
    ? plan
    : { state: 'cancelled', dueAt: plan.dueAt, reason: 'opted_out' };
}

/**
 * Returns the job row that `rule` should have for `visit`, or null if there is nothing to write.
 * `jobs` holds the existing rows for that rule and visit.
 */
export function planVisitJob(
  rule: EnabledRule,
  visit: PlannedVisit,
  jobs: FollowUpJob[],
  now: Date,
): JobValues | null {
  const unsentJob = jobs.find((job) => job.state === 'scheduled' || job.state === 'cancelled');
  const exclusionReason = jobs.some((job) => hasBeenAttempted(job, visit))
    ? 'already_sent'
    : findExclusionReason(rule.trigger, visit, now);
  if (exclusionReason !== null) {
    return unsentJob?.state === 'scheduled'
      ? { ...unsentJob, state: 'cancelled', reason: exclusionReason }
      : null;
  }

  const triggeredAt = getTriggeredAt(rule.trigger, visit, jobs, now);
  return {
    id: unsentJob?.id,
    businessId: rule.businessId,
    ruleId: rule.id,
    trigger: rule.trigger,
    visitId: visit.id,
    visitStartsAt: visit.startsAt,
    triggeredAt,
    ...planJob(rule, visit, triggeredAt, now),
  };
}
