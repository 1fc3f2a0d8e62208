import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { assistantConfigs } from '../../db/schema/assistant.ts';
import { businesses, type BusinessType } from '../../db/schema/businesses.ts';
import { customers } from '../../db/schema/customers.ts';
import { selectReplyLanguage, type ReplyLanguage } from '../../i18n/languages.ts';

/** Loads what decides the wording of a fixed notice to a customer. */
export async function loadNoticeContext(
  database: Database,
  customerId: string,
): Promise<{ language: ReplyLanguage; businessType: BusinessType }> {
  const { businessType, customerLanguage, ...languagePolicy } = getOnlyRow(
    await database
      .select({
        businessType: businesses.type,
        customerLanguage: customers.language,
        defaultLanguage: businesses.defaultLanguage,
        allowedLanguages: assistantConfigs.allowedLanguages,
      })
      .from(customers)
      .innerJoin(businesses, eq(businesses.id, customers.businessId))
      .innerJoin(assistantConfigs, eq(assistantConfigs.businessId, customers.businessId))
      .where(eq(customers.id, customerId)),
  );
  return { businessType, language: selectReplyLanguage(customerLanguage, languagePolicy) };
}
