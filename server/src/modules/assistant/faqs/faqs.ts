import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../../db/database.ts';
import { getOnlyRow } from '../../../db/queries.ts';
import { assistantConfigs, faqs } from '../../../db/schema/assistant.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { createNotFoundError } from '../../../http/api-error.ts';
import { createFaqCountLimitError, createFaqLengthLimitError } from '../errors.ts';
import { selectUseCount } from './faq-usage.ts';
import type { FaqContent, FaqView } from './schemas.ts';

// Every FAQ goes into every prompt, so these limits bound the prompt's size.
export const MAX_TOTAL_FAQ_LENGTH = 60_000;
export const MAX_FAQ_COUNT = 500;

export type FaqDependencies = Pick<Dependencies, 'database' | 'clock' | 'events'>;

/** Returns the most used first, and the newest first among equals. */
async function loadFaqViews(database: Database, condition: SQL, now: Date): Promise<FaqView[]> {
  const { id, question, answer, updatedAt } = faqs;
  return database
    .select({ id, question, answer, updatedAt, useCount: selectUseCount(database, now) })
    .from(faqs)
    .where(condition)
    .orderBy(({ useCount }) => [desc(useCount), desc(faqs.createdAt)]);
}

export function listFaqs(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  businessId: string,
): Promise<FaqView[]> {
  return loadFaqViews(database, eq(faqs.businessId, businessId), clock.now());
}

/** Call after a write, in its transaction, which the thrown error rolls back. */
async function assertWithinLimits(transaction: Transaction, businessId: string): Promise<void> {
  // The row lock serializes this check between concurrent writes of one business.
  await transaction
    .select({ businessId: assistantConfigs.businessId })
    .from(assistantConfigs)
    .where(eq(assistantConfigs.businessId, businessId))
    .for('update');

  const { faqCount, totalLength } = getOnlyRow(
    await transaction
      .select({
        faqCount: count(),
        totalLength: sql`sum(length(${faqs.question}) + length(${faqs.answer}))`.mapWith(Number),
      })
      .from(faqs)
      .where(eq(faqs.businessId, businessId)),
  );
  if (faqCount > MAX_FAQ_COUNT) throw createFaqCountLimitError(MAX_FAQ_COUNT);
  if (totalLength > MAX_TOTAL_FAQ_LENGTH) throw createFaqLengthLimitError(MAX_TOTAL_FAQ_LENGTH);
}

/** Runs writeRow within the limits and publishes the change. If it returns no row, throws a 404. */
export async function saveFaq(
  { database, clock, events }: FaqDependencies,
  businessId: string,
  writeRow: (transaction: Transaction) => Promise<{ id: string }[]>,
): Promise<FaqView> {
  const faq = await database.transaction(async (transaction) => {
    const [row] = await writeRow(transaction);
    if (!row) throw createNotFoundError();
    await assertWithinLimits(transaction, businessId);
    return getOnlyRow(await loadFaqViews(transaction, eq(faqs.id, row.id), clock.now()));
  });
  events.publish({ type: 'resource.changed', businessId, resource: 'faqs' });
  return faq;
}

export function createFaq(
  dependencies: FaqDependencies,
  businessId: string,
  content: FaqContent,
): Promise<FaqView> {
  return saveFaq(dependencies, businessId, (transaction) =>
    transaction
      .insert(faqs)
      .values({ ...content, businessId })
      .returning(),
  );
}

export function updateFaq(
  dependencies: FaqDependencies,
  businessId: string,
  faqId: string,
  changes: Partial<FaqContent>,
): Promise<FaqView> {
  return saveFaq(dependencies, businessId, (transaction) =>
    transaction
      .update(faqs)
      .set({ ...changes, updatedAt: sql`now()` })
      .where(and(eq(faqs.id, faqId), eq(faqs.businessId, businessId)))
      .returning(),
  );
}

export async function deleteFaq(
  { database, events }: Pick<Dependencies, 'database' | 'events'>,
  businessId: string,
  faqId: string,
): Promise<void> {
  const { rowCount } = await database
    .delete(faqs)
    .where(and(eq(faqs.id, faqId), eq(faqs.businessId, businessId)));
  if (rowCount === 0) throw createNotFoundError();
  events.publish({ type: 'resource.changed', businessId, resource: 'faqs' });
}
