import { and, count, eq, gte, notInArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { visits } from '../../db/schema/booking.ts';
import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToDate, toInstant, toLocalDate } from '../../zoned-time.ts';
import { getBusiness } from '../businesses/businesses.ts';
import type { DailyStatistics, Statistics } from './schemas.ts';

const DAY_COUNT = 7;

interface Period {
  businessId: string;
  startsAt: Date;
  days: { date: string; startsAt: Date }[];
}

function getPeriod(businessId: string, timezone: string, now: Date): Period {
  const firstDate = addDaysToDate(toLocalDate(now, timezone), 1 - DAY_COUNT);
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDaysToDate(firstDate, index));
  return {
    businessId,
    startsAt: toInstant(firstDate, '00:00', timezone),
    days: dates.map((date) => ({ date, startsAt: toInstant(date, '00:00', timezone) })),
  };
}

/** Matches the predicate of `messages_statistics_index`, so that no query reads the table. */
function isAnswerInPeriod({ businessId, startsAt }: Period): SQL | undefined {
  return and(
    eq(messages.businessId, businessId),
    gte(messages.createdAt, startsAt),
    sql`${messages.sender} in ('ai', 'staff') and ${messages.status} in ('sent', 'delivered')`,
  );
}

async function countChatsByDay(database: Database, period: Period): Promise<DailyStatistics[]> {
  const dayStarts = sql.param(period.days.map(({ startsAt }) => startsAt));
  const chatDays = database
    .select({
      // A search among 7 instants costs far less than converting each row to the time zone.
      dayIndex:
        sql<number>`width_bucket(${messages.createdAt}, ${dayStarts}::timestamptz[]) - 1`.as(
          'day_index',
        ),
      hasStaffMessage: sql<boolean>`bool_or(${messages.sender} = 'staff')`.as('has_staff_message'),
    })
    .from(messages)
    .where(isAnswerInPeriod(period))
    .groupBy(({ dayIndex }) => [dayIndex, messages.chatId])
    .as('chat_days');
  const groups = await database
    .select({
      dayIndex: chatDays.dayIndex,
      hasStaffMessage: chatDays.hasStaffMessage,
      chatCount: count(),
    })
    .from(chatDays)
    .groupBy(({ dayIndex, hasStaffMessage }) => [dayIndex, hasStaffMessage]);

  return period.days.map(({ date }, dayIndex) => {
    const dayGroups = groups.filter((group) => group.dayIndex === dayIndex);
    return {
      date,
      aiOnlyChatCount: dayGroups.find((group) => !group.hasStaffMessage)?.chatCount ?? 0,
      staffChatCount: dayGroups.find((group) => group.hasStaffMessage)?.chatCount ?? 0,
    };
  });
}

async function getMedianReplyDurationMs(
  database: Database,
  period: Period,
): Promise<number | null> {
  const rows = await database
    .select({
      medianMs: sql<
        number | null
      >`round(percentile_cont(0.5) within group (order by ${messages.replyDurationMs}))::integer`,
    })
    .from(messages)
    .where(isAnswerInPeriod(period));
  return getOnlyRow(rows).medianMs;
}

function countAiVisits(database: Database, { businessId, startsAt }: Period): Promise<number> {
  return database.$count(
    visits,
    and(
      eq(visits.businessId, businessId),
      gte(visits.createdAt, startsAt),
      eq(visits.bookedBy, 'ai'),
      notInArray(visits.status, ['pending', 'cancelled']),
    ),
  );
}

export async function getStatistics(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  businessId: string,
): Promise<Statistics> {
  const { timezone } = await getBusiness(database, businessId);
  const period = getPeriod(businessId, timezone, clock.now());
  const [days, aiVisitCount, medianReplyDurationMs] = await Promise.all([
    countChatsByDay(database, period),
    countAiVisits(database, period),
    getMedianReplyDurationMs(database, period),
  ]);
  return { days, aiVisitCount, medianReplyDurationMs };
}
