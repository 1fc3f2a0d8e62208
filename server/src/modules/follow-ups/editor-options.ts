import { and, eq, ne } from 'drizzle-orm';
import { channels } from '../../db/schema/channels.ts';
import type { FollowUpTrigger } from '../../db/schema/follow-ups.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { ReplyLanguage } from '../../i18n/languages.ts';
import { getBusinessProfile } from './business-profile.ts';
import { PRESET_HOURS, PRESET_TEMPLATES } from './presets.ts';
import type { FollowUpOptions, TriggerOptions } from './schemas.ts';
import { VARIABLES_BY_TRIGGER } from './template-text.ts';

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
