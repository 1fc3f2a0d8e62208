import { createHash } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { MessageTemplate } from '../../adapters/messengers/channel-adapter.ts';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { channels } from '../../db/schema/channels.ts';
import { followUpTemplates, type FollowUpTemplate } from '../../db/schema/follow-ups.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { listChannelTemplates, type TemplateDependencies } from '../channels/templates.ts';
import { publishFollowUpChange } from './reschedule.ts';
import {
  isVariable,
  listPlaceholderNames,
  replacePlaceholders,
  VARIABLES,
  type VariableValues,
} from './template-text.ts';

export type ApprovalDependencies = TemplateDependencies & Pick<Dependencies, 'logger'>;

/** The name derives from the text, so an edited text never uses the approval of the previous one. */
export function getPlatformTemplateName(template: string): string {
  return `foyer_follow_up_${createHash('sha256').update(template).digest('hex').slice(0, 16)}`;
}

/** Numbers the placeholders in order of appearance: `{customer}` becomes `{{1}}`. */
export function toPlatformBody(template: string): string {
  let position = 0;
  return replacePlaceholders(template, () => `{{${++position}}}`);
}

/** Returns the variable that starts or ends `template`. WhatsApp rejects such a text. */
export function findDanglingVariable(template: string): string | undefined {
  return VARIABLES.find(
    (variable) => template.startsWith(`{${variable}}`) || template.endsWith(`{${variable}}`),
  );
}

export function toPlatformParameters(template: string, values: VariableValues): string[] {
  return listPlaceholderNames(template)
    .filter(isVariable)
    .map((variable) => values[variable]);
}

const getStoredTemplatesQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(followUpTemplates)
    .where(sql`${followUpTemplates.channelId} = any(${sql.placeholder('channelIds')})`)
    .prepare('list_follow_up_templates'),
);

export function listStoredTemplates(
  database: Database,
  channelIds: string[],
): Promise<FollowUpTemplate[]> {
  return getStoredTemplatesQuery(database).execute({ channelIds });
}

export async function storeTemplate(
  database: Database,
  channelId: string,
  { name, language, status }: MessageTemplate,
): Promise<void> {
  await database
    .insert(followUpTemplates)
    .values({ channelId, name, language, status })
    .onConflictDoUpdate({
      target: [followUpTemplates.channelId, followUpTemplates.name],
      set: { language, status },
    });
}

/** Copies the platform's review results. If it does not answer, the stored statuses remain. */
export async function refreshTemplateStatuses(
  dependencies: ApprovalDependencies,
  businessId: string,
  channelId: string,
): Promise<void> {
  const { database, events, logger } = dependencies;
  const storedTemplates = await listStoredTemplates(database, [channelId]);
  if (storedTemplates.length === 0) return;

  let platformTemplates: MessageTemplate[];
  try {
    platformTemplates = await listChannelTemplates(dependencies, businessId, channelId);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    logger.warn({ channelId, code: error.code }, 'template statuses were not refreshed');
    return;
  }

  for (const { name, status } of storedTemplates) {
    const platformTemplate = platformTemplates.find((template) => template.name === name);
    if (platformTemplate?.status === status) continue;
    if (platformTemplate) {
      await storeTemplate(database, channelId, platformTemplate);
    } else {
      await database
        .delete(followUpTemplates)
        .where(and(eq(followUpTemplates.channelId, channelId), eq(followUpTemplates.name, name)));
    }
    publishFollowUpChange(events, businessId);
  }
}

export async function refreshPendingTemplates(dependencies: ApprovalDependencies): Promise<void> {
  const pendingChannels = await dependencies.database
    .selectDistinct({ id: channels.id, businessId: channels.businessId })
    .from(followUpTemplates)
    .innerJoin(channels, eq(channels.id, followUpTemplates.channelId))
    .where(and(eq(followUpTemplates.status, 'pending'), eq(channels.status, 'connected')));
  for (const channel of pendingChannels) {
    await refreshTemplateStatuses(dependencies, channel.businessId, channel.id);
  }
}
