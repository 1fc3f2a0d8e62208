import { and, eq, ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/queries.ts';
import { assistantConfigs } from '../../db/schema/assistant.ts';
import { businesses, type Business } from '../../db/schema/businesses.ts';
import { channels } from '../../db/schema/channels.ts';
import { followUpQuietHours, type FollowUpTrigger } from '../../db/schema/follow-ups.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { LanguagePolicy, ReplyLanguage } from '../../i18n/languages.ts';
import { PRESET_HOURS, PRESET_TEMPLATES } from './presets.ts';
import { DEFAULT_QUIET_HOURS, type QuietHours } from './quiet-hours.ts';
import { publishFollowUpChange, rescheduleJobs } from './reschedule.ts';
import type { FollowUpOptions, TriggerOptions } from './schemas.ts';
import { VARIABLES_BY_TRIGGER } from './template-text.ts';

export type BusinessProfile = Pick<Business, 'name' | 'timezone'> & LanguagePolicy;

const getBusinessProfileQuery = definePreparedQuery((database) =>
  database
    .select({
      name: businesses.name,
      timezone: businesses.timezone,
      defaultLanguage: businesses.defaultLanguage,
      allowedLanguages: assistantConfigs.allowedLanguages,
    })
    .from(businesses)
    .innerJoin(assistantConfigs, eq(assistantConfigs.businessId, businesses.id))
    .where(eq(businesses.id, sql.placeholder('businessId')))
    .prepare('get_follow_up_business_profile'),
);

export async function getBusinessProfile(
  database: Database,
  businessId: string,
): Promise<BusinessProfile> {
  return getOnlyRow(await getBusinessProfileQuery(database).execute({ businessId }));
}

export async function getQuietHours(database: Database, businessId: string): Promise<QuietHours> {
  const [quietHours] = await database
    .select({ startTime: followUpQuietHours.startTime, endTime: followUpQuietHours.endTime })
    .from(followUpQuietHours)
    .where(eq(followUpQuietHours.businessId, businessId));
  return quietHours ?? DEFAULT_QUIET_HOURS;
}

export async function setQuietHours(
  { database, clock, events }: Pick<Dependencies, 'database' | 'clock' | 'events'>,
  businessId: string,
  quietHours: QuietHours,
): Promise<QuietHours> {
  await database.transaction(async (transaction) => {
    await transaction
      .insert(followUpQuietHours)
      .values({ businessId, ...quietHours })
      .onConflictDoUpdate({ target: followUpQuietHours.businessId, set: quietHours });
    await rescheduleJobs(transaction, { businessId }, clock.now());
  });
  publishFollowUpChange(events, businessId);
  return quietHours;
}

function getTriggerOptions(trigger: FollowUpTrigger, languages: ReplyLanguage[]): TriggerOptions {
  return {
    variables: VARIABLES_BY_TRIGGER[trigger],
    presetHours: PRESET_HOURS[trigger],
    presetTemplates: Object.fromEntries(
      languages.map((language) => [language, PRESET_TEMPLATES[language][trigger]]),
    ),
  };
}

/** Returns what the rule editor offers to this business. */
export async function getFollowUpOptions(
  { database, messengers }: Pick<Dependencies, 'database' | 'messengers'>,
  businessId: string,
): Promise<FollowUpOptions> {
  const { defaultLanguage, allowedLanguages } = await getBusinessProfile(database, businessId);
  const languages = [...new Set([defaultLanguage, ...allowedLanguages])];
  const channelKinds = await database
    .selectDistinct({ kind: channels.kind })
    .from(channels)
    .where(and(eq(channels.businessId, businessId), ne(channels.status, 'disconnected')))
    .orderBy(channels.kind);

  return {
    languages,
    triggers: {
      no_reply: getTriggerOptions('no_reply', languages),
      reminder: getTriggerOptions('reminder', languages),
      post_visit: getTriggerOptions('post_visit', languages),
    },
    limitedChannels: channelKinds.flatMap(({ kind }) => {
      const { messagingWindowHours, supportsTemplates } = messengers[kind].capabilities;
      return messagingWindowHours === null
        ? []
        : [{ kind, messagingWindowHours, supportsTemplates }];
    }),
  };
}
