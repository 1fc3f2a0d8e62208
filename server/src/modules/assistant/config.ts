import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { assistantConfigs, type AssistantConfig } from '../../db/schema/assistant.ts';
import { businesses } from '../../db/schema/businesses.ts';
import type { Dependencies } from '../../dependencies.ts';
import { foldText } from '../../i18n/fold-text.ts';
import { REPLY_LANGUAGES } from '../../i18n/languages.ts';
import { getHandoffKeywords } from './guards/handoff-keywords.ts';
import type { AssistantConfigView } from './schemas.ts';

export async function getAssistantConfig(
  database: Database,
  businessId: string,
): Promise<AssistantConfigView> {
  const { business, config } = getOnlyRow(
    await database
      .select({ business: businesses, config: assistantConfigs })
      .from(assistantConfigs)
      .innerJoin(businesses, eq(businesses.id, assistantConfigs.businessId))
      .where(eq(businesses.id, businessId)),
  );
  return {
    isEnabled: config.isEnabled,
    tone: config.tone,
    greeting: config.greeting,
    instructions: config.instructions,
    // The default language is the fallback of every reply, so it is always allowed.
    allowedLanguages: REPLY_LANGUAGES.filter(
      (language) =>
        language === business.defaultLanguage || config.allowedLanguages.includes(language),
    ),
    mayBook: config.mayBook,
    handoffKeywords: getHandoffKeywords({ business, config }),
    isChecklistHidden: config.isChecklistHidden,
  };
}

function deduplicateKeywords(keywords: string[]): string[] {
  const foldedKeywords = keywords.map(foldText);
  return keywords.filter((keyword, index) => foldedKeywords.indexOf(foldText(keyword)) === index);
}

export async function updateAssistantConfig(
  { database, events }: Pick<Dependencies, 'database' | 'events'>,
  businessId: string,
  changes: Partial<Omit<AssistantConfig, 'businessId'>>,
): Promise<AssistantConfigView> {
  if (Object.keys(changes).length > 0) {
    const handoffKeywords = changes.handoffKeywords && deduplicateKeywords(changes.handoffKeywords);
    await database
      .update(assistantConfigs)
      .set({ ...changes, handoffKeywords })
      .where(eq(assistantConfigs.businessId, businessId));
    events.publish({ type: 'resource.changed', businessId, resource: 'assistant' });
  }
  return getAssistantConfig(database, businessId);
}
