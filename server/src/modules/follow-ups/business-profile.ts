import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/queries.ts';
import { assistantConfigs } from '../../db/schema/assistant.ts';
import { businesses, type Business } from '../../db/schema/businesses.ts';
import type { LanguagePolicy } from '../../i18n/languages.ts';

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
