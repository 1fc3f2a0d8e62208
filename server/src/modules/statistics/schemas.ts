import { z } from 'zod';

const dailyStatisticsSchema = z
  .object({
    date: z.iso.date(),
    aiOnlyChatCount: z.int().describe('Chats in which the AI wrote that day and no member did.'),
    staffChatCount: z.int().describe('Chats in which a member wrote that day.'),
  })
  .meta({ id: 'DailyStatistics' });

export const statisticsSchema = z
  .object({
    days: z
      .array(dailyStatisticsSchema)
      .describe("The last 7 days in the business's time zone, ending today."),
    aiVisitCount: z
      .int()
      .describe('Visits that the AI booked on those days, without cancelled ones.'),
    medianReplyDurationMs: z.int().nullable(),
  })
  .meta({ id: 'Statistics' });

export type DailyStatistics = z.infer<typeof dailyStatisticsSchema>;
export type Statistics = z.infer<typeof statisticsSchema>;
