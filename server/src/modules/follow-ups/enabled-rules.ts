import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { businesses } from '../../db/schema/businesses.ts';
import {
  followUpQuietHours,
  followUpRules,
  type FollowUpRule,
} from '../../db/schema/follow-ups.ts';
import { DEFAULT_QUIET_HOURS, type ZonedQuietHours } from './quiet-hours.ts';

export interface EnabledRule extends FollowUpRule {
  quietHours: ZonedQuietHours;
}

const getEnabledRulesQuery = definePreparedQuery((database) =>
  database
    .select({
      rule: followUpRules,
      timezone: businesses.timezone,
      quietHours: { startTime: followUpQuietHours.startTime, endTime: followUpQuietHours.endTime },
    })
    .from(followUpRules)
    .innerJoin(businesses, eq(businesses.id, followUpRules.businessId))
    .leftJoin(followUpQuietHours, eq(followUpQuietHours.businessId, followUpRules.businessId))
    .where(
      and(
        eq(followUpRules.businessId, sql.placeholder('businessId')),
        eq(followUpRules.enabled, true),
      ),
    )
    .orderBy(followUpRules.id)
    .prepare('list_enabled_follow_up_rules'),
);

export async function listEnabledRules(
  database: Database,
  businessId: string,
): Promise<EnabledRule[]> {
  const rows = await getEnabledRulesQuery(database).execute({ businessId });
  return rows.map(({ rule, timezone, quietHours }) => ({
    ...rule,
    quietHours: { ...(quietHours ?? DEFAULT_QUIET_HOURS), timezone },
  }));
}
