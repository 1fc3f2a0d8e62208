import { subDays } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import { visits } from '../../src/db/schema/booking.ts';
import { chats } from '../../src/db/schema/chats.ts';
import { customers } from '../../src/db/schema/customers.ts';
import { followUpJobs, type FollowUpTrigger } from '../../src/db/schema/follow-ups.ts';
import { messages } from '../../src/db/schema/messages.ts';
import { saveJobs, type JobValues } from '../../src/modules/follow-ups/job-rows.ts';
import { PRESET_HOURS, PRESET_TEMPLATES } from '../../src/modules/follow-ups/presets.ts';
import { createRule } from '../../src/modules/follow-ups/rules.ts';
import type { SeedContext } from './salon.ts';

type RuleColumns = Pick<JobValues, 'businessId' | 'ruleId' | 'trigger'>;

async function createPresetRule(
  { dependencies, business }: SeedContext,
  trigger: FollowUpTrigger,
): Promise<RuleColumns> {
  const rule = await createRule(dependencies, business.id, {
    trigger,
    hours: PRESET_HOURS[trigger],
    template: PRESET_TEMPLATES.en[trigger],
    translations: [{ language: 'es', template: PRESET_TEMPLATES.es[trigger] }],
  });
  return { businessId: business.id, ruleId: rule.id, trigger };
}

function createPastJob(
  rule: RuleColumns,
  dueAt: Date,
  outcome: Omit<JobValues, keyof RuleColumns | 'dueAt' | 'triggeredAt'>,
): JobValues {
  return { ...rule, ...outcome, dueAt, triggeredAt: dueAt };
}

export async function seedFollowUps(context: SeedContext): Promise<void> {
  const {
    dependencies: { database },
    business,
    clock,
  } = context;
  const reminderRule = await createPresetRule(context, 'reminder');
  const postVisitRule = await createPresetRule(context, 'post_visit');
  const noReplyRule = await createPresetRule(context, 'no_reply');

  // Reminders that are already due would be sent at startup and reorder the seeded chats.
  await database
    .update(followUpJobs)
    .set({ state: 'cancelled', reason: 'booked_too_late' })
    .where(and(eq(followUpJobs.businessId, business.id), lte(followUpJobs.dueAt, clock.now())));

  const sentMessages = await database
    .select()
    .from(messages)
    .where(and(eq(messages.businessId, business.id), eq(messages.purpose, 'follow_up')));
  const answeredChats = await database
    .select()
    .from(chats)
    .where(and(eq(chats.businessId, business.id), eq(chats.needsHuman, true)));
  const unremindedVisits = await database
    .select({ visitId: visits.id, visitStartsAt: visits.startsAt })
    .from(visits)
    .innerJoin(customers, eq(customers.id, visits.customerId))
    .where(and(eq(visits.businessId, business.id), eq(customers.name, 'Tom Becker')));

  await saveJobs(database, [
    ...sentMessages.map(({ id, chatId, body, createdAt }) =>
      createPastJob(body.startsWith('Thank you') ? postVisitRule : noReplyRule, createdAt, {
        state: 'sent',
        chatId,
        messageId: id,
      }),
    ),
    ...answeredChats.map(({ id, lastMessageAt }) =>
      createPastJob(noReplyRule, lastMessageAt, {
        state: 'cancelled',
        reason: 'customer_replied',
        chatId: id,
      }),
    ),
    ...unremindedVisits.map((visit) =>
      createPastJob(reminderRule, subDays(visit.visitStartsAt, 1), {
        ...visit,
        state: 'failed',
        reason: 'window_closed',
      }),
    ),
  ]);
}
