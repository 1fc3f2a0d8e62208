import { and, eq, ne } from 'drizzle-orm';
import type { TemplateDraft } from '../../adapters/messengers/channel-adapter.ts';
import type { Database } from '../../db/database.ts';
import { channels } from '../../db/schema/channels.ts';
import type { RuleText } from '../../db/schema/follow-ups.ts';
import { createChannelTemplate, listChannelTemplates } from '../channels/templates.ts';
import { getBusinessProfile, type BusinessProfile } from './business-profile.ts';
import { createDanglingVariableError, createNoTemplateChannelError } from './errors.ts';
import {
  findDanglingVariable,
  getPlatformTemplateName,
  listStoredTemplates,
  refreshTemplateStatuses,
  storeTemplate,
  toPlatformBody,
  toPlatformParameters,
  type ApprovalDependencies,
} from './platform-templates.ts';
import { publishFollowUpChange } from './reschedule.ts';
import { getRule } from './rules.ts';
import type { Approval, RuleView } from './schemas.ts';
import { getVariableValues } from './template-text.ts';

/** The platform's reviewers see the text with these values. */
const EXAMPLE_SUBJECT = {
  customerName: 'Sofia',
  visit: {
    serviceName: 'Consultation',
    specialistName: 'Nora',
    startsAt: new Date('2027-01-15T15:30:00Z'),
  },
};

/** A rule with several texts or channels reports the first of these that any of them has. */
const UNAPPROVED_STATUSES = ['rejected', 'not_submitted', 'pending'] as const;

async function listTemplateChannelIds(
  { database, messengers }: ApprovalDependencies,
  businessId: string,
): Promise<string[]> {
  const rows = await database
    .select({ id: channels.id, kind: channels.kind })
    .from(channels)
    .where(and(eq(channels.businessId, businessId), ne(channels.status, 'disconnected')));
  const channelIds = rows
    .filter(({ kind }) => messengers[kind].capabilities.supportsTemplates)
    .map(({ id }) => id);
  if (channelIds.length === 0) throw createNoTemplateChannelError();
  return channelIds;
}

async function getStoredApproval(
  database: Database,
  rule: RuleView,
  channelIds: string[],
): Promise<Approval> {
  const storedTemplates = await listStoredTemplates(database, channelIds);
  const names = [rule, ...rule.translations].map(({ template }) =>
    getPlatformTemplateName(template),
  );
  const statuses = channelIds.flatMap((channelId) =>
    names.map(
      (name) =>
        storedTemplates.find((stored) => stored.channelId === channelId && stored.name === name)
          ?.status ?? 'not_submitted',
    ),
  );
  return { status: UNAPPROVED_STATUSES.find((status) => statuses.includes(status)) ?? 'approved' };
}

function createDraft(
  rule: RuleView,
  { language, template }: RuleText,
  business: BusinessProfile,
): TemplateDraft {
  const danglingVariable = findDanglingVariable(template);
  if (danglingVariable) throw createDanglingVariableError(danglingVariable);

  return {
    name: getPlatformTemplateName(template),
    language,
    category: rule.trigger === 'no_reply' ? 'marketing' : 'utility',
    body: toPlatformBody(template),
    exampleParameters: toPlatformParameters(
      template,
      getVariableValues({ business, ...EXAMPLE_SUBJECT }, language),
    ),
  };
}

export async function getApproval(
  dependencies: ApprovalDependencies,
  businessId: string,
  ruleId: string,
): Promise<Approval> {
  const rule = await getRule(dependencies.database, businessId, ruleId);
  const channelIds = await listTemplateChannelIds(dependencies, businessId);
  await Promise.all(
    channelIds.map((channelId) => refreshTemplateStatuses(dependencies, businessId, channelId)),
  );
  return getStoredApproval(dependencies.database, rule, channelIds);
}

/** Submits each of the rule's texts that the platform does not have yet. */
export async function requestApproval(
  dependencies: ApprovalDependencies,
  businessId: string,
  ruleId: string,
): Promise<Approval> {
  const { database, events } = dependencies;
  const rule = await getRule(database, businessId, ruleId);
  const channelIds = await listTemplateChannelIds(dependencies, businessId);
  const business = await getBusinessProfile(database, businessId);
  const texts = [
    { language: business.defaultLanguage, template: rule.template },
    ...rule.translations,
  ];
  const draftsByName = new Map(
    texts.map((text) => createDraft(rule, text, business)).map((draft) => [draft.name, draft]),
  );

  for (const channelId of channelIds) {
    const platformTemplates = await listChannelTemplates(dependencies, businessId, channelId);
    for (const [name, draft] of draftsByName) {
      const existingTemplate = platformTemplates.find((template) => template.name === name);
      await storeTemplate(
        database,
        channelId,
        existingTemplate ??
          (await createChannelTemplate(dependencies, businessId, channelId, draft)),
      );
    }
  }
  publishFollowUpChange(events, businessId);
  return getStoredApproval(database, rule, channelIds);
}
