import { subDays } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import { and, eq, gt, lte, sql, sum, type SQL } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';
import { definePreparedQuery } from '../../../db/queries.ts';
import { faqDailyUses, faqs } from '../../../db/schema/assistant.ts';
import type { MessageSources } from '../../../db/schema/messages.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { PeriodicTask } from '../../../jobs/periodic-task.ts';

const USE_COUNT_PERIOD_DAYS = 30;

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

/** A column for a query of `faqs`. Unlike a join, it reads only the counters of the selected FAQs. */
export function selectUseCount(database: Database, now: Date): SQL.Aliased<number> {
  const useCountQuery = database
    .select({ useCount: sum(faqDailyUses.useCount) })
    .from(faqDailyUses)
    .where(
      and(
        eq(faqDailyUses.faqId, faqs.id),
        gt(faqDailyUses.day, subDays(now, USE_COUNT_PERIOD_DAYS)),
      ),
    );
  return sql`coalesce(${useCountQuery}, 0)`.mapWith(Number).as('recent_use_count');
}

export const deleteExpiredFaqUsesTask: PeriodicTask = {
  name: 'delete-expired-faq-uses',
  intervalMs: millisecondsInHour,
  async run({ database, clock }) {
    await database
      .delete(faqDailyUses)
      .where(lte(faqDailyUses.day, subDays(clock.now(), USE_COUNT_PERIOD_DAYS)));
  },
};
