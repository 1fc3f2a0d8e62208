import { sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../../db/queries.ts';
import { faqDailyUses, faqs } from '../../../db/schema/assistant.ts';
import type { MessageSources } from '../../../db/schema/messages.ts';
import type { Dependencies } from '../../../dependencies.ts';

const getRecordUsesQuery = definePreparedQuery((database) =>
  database
    .insert(faqDailyUses)
    .select(
      database
        .select({
          faqId: faqs.id,
          day: sql`${sql.placeholder('day')}::date`.as('day'),
          useCount: sql`1`.as('use_count'),
        })
        .from(faqs)
        .where(sql`${faqs.id} = any(${sql.placeholder('faqIds')})`)
        // A fixed order prevents a deadlock between two replies that use the same FAQs.
        .orderBy(faqs.id),
    )
    .onConflictDoUpdate({
      target: [faqDailyUses.faqId, faqDailyUses.day],
      set: { useCount: sql`${faqDailyUses.useCount} + 1` },
    })
    .prepare('record_faq_uses'),
);

/** Counts one use of each FAQ of an AI reply. An FAQ that was deleted meanwhile is skipped. */
export async function recordFaqUses(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  sources: Pick<MessageSources, 'faqs'>,
): Promise<void> {
  if (sources.faqs.length === 0) return;
  await getRecordUsesQuery(database).execute({
    faqIds: sources.faqs.map(({ id }) => id),
    day: clock.now().toISOString(),
  });
}
