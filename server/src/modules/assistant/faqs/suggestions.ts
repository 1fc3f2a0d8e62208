import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';
import { faqs, faqSuggestions } from '../../../db/schema/assistant.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { createNotFoundError } from '../../../http/api-error.ts';
import { MAX_PAGE_SIZE } from '../../../http/schemas.ts';
import { saveFaq, type FaqDependencies } from './faqs.ts';
import type { FaqContent, FaqSuggestionView, FaqView } from './schemas.ts';

/** Returns the newest suggestions. Older ones appear as these are approved or dismissed. */
export async function listFaqSuggestions(
  database: Database,
  businessId: string,
): Promise<FaqSuggestionView[]> {
  return database
    .select({
      id: faqSuggestions.id,
      question: faqSuggestions.question,
      answer: faqSuggestions.answer,
    })
    .from(faqSuggestions)
    .where(eq(faqSuggestions.businessId, businessId))
    .orderBy(desc(faqSuggestions.createdAt), faqSuggestions.id)
    .limit(MAX_PAGE_SIZE);
}

async function deleteSuggestion(
  database: Database,
  businessId: string,
  suggestionId: string,
): Promise<void> {
  const { rowCount } = await database
    .delete(faqSuggestions)
    .where(and(eq(faqSuggestions.id, suggestionId), eq(faqSuggestions.businessId, businessId)));
  if (rowCount === 0) throw createNotFoundError();
}

/** content is the suggestion as the owner approved it, with any edits. */
export function approveFaqSuggestion(
  dependencies: FaqDependencies,
  businessId: string,
  suggestionId: string,
  content: FaqContent,
): Promise<FaqView> {
  return saveFaq(dependencies, businessId, async (transaction) => {
    await deleteSuggestion(transaction, businessId, suggestionId);
    return transaction
      .insert(faqs)
      .values({ ...content, businessId })
      .returning();
  });
}

export async function dismissFaqSuggestion(
  { database, events }: Pick<Dependencies, 'database' | 'events'>,
  businessId: string,
  suggestionId: string,
): Promise<void> {
  await deleteSuggestion(database, businessId, suggestionId);
  events.publish({ type: 'resource.changed', businessId, resource: 'faqs' });
}
