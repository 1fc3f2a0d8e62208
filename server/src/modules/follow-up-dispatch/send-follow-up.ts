import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  followUpJobs,
  type FollowUpJob,
  type FollowUpTemplate,
} from '../../db/schema/follow-ups.ts';
import type { Message } from '../../db/schema/messages.ts';
import { isWindowOpen, listCustomerChats, type CustomerChat } from '../channels/customer-chats.ts';
import type { TemplateDependencies } from '../channels/templates.ts';
import { lockChat } from '../delivery/chat-state.ts';
import type { DeliveryDependencies } from '../delivery/deliver-messages.ts';
import { announceQueuedMessage, queueMessage } from '../delivery/queue-message.ts';
import { getBusinessProfile } from '../follow-ups/business-profile.ts';
import { listEnabledRules, type EnabledRule } from '../follow-ups/enabled-rules.ts';
import { isScheduled, type JobValues } from '../follow-ups/job-rows.ts';
import {
  listStoredTemplates,
  refreshTemplateStatuses,
  toPlatformParameters,
} from '../follow-ups/platform-templates.ts';
import {
  findSendTarget,
  getUnreachableReason,
  selectTexts,
  type SendTarget,
} from '../follow-ups/reachability.ts';
import {
  getVariableValues,
  renderTemplate,
  type TemplateSubject,
} from '../follow-ups/template-text.ts';
import { replanDueJob, type DueJob } from './due-job.ts';

type SendDependencies = DeliveryDependencies & TemplateDependencies;
type MessageContent = Pick<Message, 'chatId' | 'body' | 'template'>;

/** Matches the job unless it was sent, cancelled or planned again after it was read. */
function isUnchanged(job: FollowUpJob): SQL | undefined {
  return and(
    eq(followUpJobs.id, job.id),
    isScheduled,
    eq(followUpJobs.dueAt, job.dueAt),
    eq(followUpJobs.triggeredAt, job.triggeredAt),
  );
}

async function updateJob(
  database: Database,
  job: FollowUpJob,
  changes: Partial<JobValues>,
): Promise<void> {
  await database
    .update(followUpJobs)
    .set({ ...changes, enqueuedAt: null })
    .where(isUnchanged(job));
}

function composeMessage(
  { chatId, text, platformTemplate }: SendTarget,
  subject: TemplateSubject,
): MessageContent {
  const values = getVariableValues(subject, text.language);
  return {
    chatId,
    body: renderTemplate(text.template, values),
    template: platformTemplate && {
      name: platformTemplate.name,
      language: platformTemplate.language,
      parameters: toPlatformParameters(text.template, values),
    },
  };
}

/** Stores the message and marks the job in one transaction, so a job yields at most one message. */
async function queueFollowUp(
  dependencies: SendDependencies,
  job: FollowUpJob,
  content: MessageContent,
): Promise<void> {
  const now = dependencies.clock.now();
  const queuedMessage = await dependencies.database.transaction(async (transaction) => {
    // An inbound message locks the chat and then the job, and a visit change does the reverse.
    // Locking the chat first and never waiting for the job avoids a deadlock with either.
    await lockChat(transaction, content.chatId);
    const [lockedJob] = await transaction
      .select({ id: followUpJobs.id })
      .from(followUpJobs)
      .where(isUnchanged(job))
      .for('update', { skipLocked: true });
    if (!lockedJob) return undefined;

    const message = await queueMessage(transaction, {
      ...content,
      businessId: job.businessId,
      sender: 'system',
      purpose: 'follow_up',
      visitId: job.trigger === 'reminder' ? job.visitId : null,
      createdAt: now,
    });
    await updateJob(transaction, job, {
      state: 'sent',
      dueAt: now,
      chatId: content.chatId,
      messageId: message.id,
    });
    return message;
  });
  if (queuedMessage) announceQueuedMessage(dependencies, queuedMessage);
}

async function listTemplatesForClosedChats(
  dependencies: SendDependencies,
  businessId: string,
  customerChats: CustomerChat[],
): Promise<FollowUpTemplate[]> {
  const channelIds = customerChats
    .filter((chat) => chat.isConnected && !isWindowOpen(chat, dependencies.clock.now()))
    .map((chat) => chat.channelId);
  if (channelIds.length === 0) return [];
  await Promise.all(
    channelIds.map((channelId) => refreshTemplateStatuses(dependencies, businessId, channelId)),
  );
  return listStoredTemplates(dependencies.database, channelIds);
}

async function sendToCustomer(
  dependencies: SendDependencies,
  { job, customer, visit }: DueJob,
  rule: EnabledRule,
): Promise<void> {
  const { database, clock } = dependencies;
  const business = await getBusinessProfile(database, job.businessId);
  const allChats = await listCustomerChats(dependencies, [customer.id]);
  const candidateChats = allChats.filter((chat) => job.chatId === null || chat.id === job.chatId);
  const storedTemplates = await listTemplatesForClosedChats(
    dependencies,
    job.businessId,
    candidateChats,
  );

  const target = findSendTarget(
    candidateChats,
    selectTexts(rule, customer.language, business),
    storedTemplates,
    clock.now(),
  );
  if (!target) {
    return updateJob(database, job, {
      state: 'failed',
      reason: getUnreachableReason(candidateChats),
      chatId: candidateChats[0]?.id,
    });
  }
  await queueFollowUp(
    dependencies,
    job,
    composeMessage(target, { business, customerName: customer.name, visit }),
  );
}

/** Sends a due job, or records why it is cancelled, postponed or failed. */
export async function sendFollowUp(dependencies: SendDependencies, dueJob: DueJob): Promise<void> {
  const { database, clock } = dependencies;
  const { job } = dueJob;
  const rules = await listEnabledRules(database, job.businessId);
  const rule = rules.find(({ id, trigger }) => id === job.ruleId && trigger === job.trigger);
  if (!rule) return updateJob(database, job, { state: 'cancelled', reason: 'rule_changed' });

  const now = clock.now();
  const { state, dueAt, reason } = await replanDueJob(database, dueJob, rule, now);
  if (state !== 'scheduled' || dueAt > now) {
    return updateJob(database, job, { state, dueAt, reason });
  }

  await sendToCustomer(dependencies, dueJob, rule);
}
