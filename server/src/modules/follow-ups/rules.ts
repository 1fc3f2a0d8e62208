import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { followUpJobs, followUpRules } from '../../db/schema/follow-ups.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import {
  createRuleLimitError,
  createUnknownVariableError,
  createVisitVariableError,
} from './errors.ts';
import { cancelScheduledJobs } from './job-rows.ts';
import { publishFollowUpChange, rescheduleJobs } from './reschedule.ts';
import type { CreateRuleRequest, RuleView, UpdateRuleRequest } from './schemas.ts';
import { isVariable, listPlaceholderNames, VARIABLES_BY_TRIGGER } from './template-text.ts';

export const MAX_RULE_COUNT = 20;

type RuleDependencies = Pick<Dependencies, 'database' | 'clock' | 'events'>;

const ruleColumns = {
  id: followUpRules.id,
  trigger: followUpRules.trigger,
  hours: followUpRules.hours,
  template: followUpRules.template,
  translations: followUpRules.translations,
  enabled: followUpRules.enabled,
};

function assertValidVariables({ trigger, template, translations = [] }: CreateRuleRequest): void {
  const fields = [
    { field: 'template', template },
    ...translations.map((translation, index) => ({
      field: `translations.${index}.template`,
      template: translation.template,
    })),
  ];
  for (const { field, template } of fields) {
    for (const name of listPlaceholderNames(template)) {
      if (!isVariable(name)) throw createUnknownVariableError(field, name);
      if (!VARIABLES_BY_TRIGGER[trigger].includes(name)) {
        throw createVisitVariableError(field, name);
      }
    }
  }
}

export function listRules(database: Database, businessId: string): Promise<RuleView[]> {
  return database
    .select(ruleColumns)
    .from(followUpRules)
    .where(eq(followUpRules.businessId, businessId))
    .orderBy(followUpRules.createdAt, followUpRules.id);
}

/** In a transaction, this also locks the rule against concurrent edits. */
export async function getRule(
  database: Database,
  businessId: string,
  ruleId: string,
): Promise<RuleView> {
  const [rule] = await database
    .select(ruleColumns)
    .from(followUpRules)
    .where(and(eq(followUpRules.id, ruleId), eq(followUpRules.businessId, businessId)))
    .for('no key update');
  if (!rule) throw createNotFoundError();
  return rule;
}

export async function createRule(
  { database, clock, events }: RuleDependencies,
  businessId: string,
  request: CreateRuleRequest,
): Promise<RuleView> {
  assertValidVariables(request);
  const ruleCount = await database.$count(followUpRules, eq(followUpRules.businessId, businessId));
  if (ruleCount >= MAX_RULE_COUNT) throw createRuleLimitError(MAX_RULE_COUNT);

  const createdRule = await database.transaction(async (transaction) => {
    const rule = getOnlyRow(
      await transaction
        .insert(followUpRules)
        .values({ ...request, businessId })
        .returning(ruleColumns),
    );
    await rescheduleJobs(transaction, { businessId, ruleId: rule.id }, clock.now());
    return rule;
  });
  publishFollowUpChange(events, businessId);
  return createdRule;
}

export async function updateRule(
  { database, clock, events }: RuleDependencies,
  businessId: string,
  ruleId: string,
  changes: UpdateRuleRequest,
): Promise<RuleView> {
  const updatedRule = await database.transaction(async (transaction) => {
    const previousRule = await getRule(transaction, businessId, ruleId);
    const rule = { ...previousRule, ...changes };
    assertValidVariables(rule);
    await transaction.update(followUpRules).set(rule).where(eq(followUpRules.id, ruleId));

    if (!rule.enabled || rule.trigger !== previousRule.trigger) {
      await cancelScheduledJobs(
        transaction,
        eq(followUpJobs.ruleId, ruleId),
        rule.enabled ? 'rule_changed' : 'rule_disabled',
      );
    }
    await rescheduleJobs(transaction, { businessId, ruleId }, clock.now());
    return rule;
  });
  publishFollowUpChange(events, businessId);
  return updatedRule;
}

export async function deleteRule(
  { database, events }: RuleDependencies,
  businessId: string,
  ruleId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await getRule(transaction, businessId, ruleId);
    await cancelScheduledJobs(transaction, eq(followUpJobs.ruleId, ruleId), 'rule_deleted');
    await transaction.delete(followUpRules).where(eq(followUpRules.id, ruleId));
  });
  publishFollowUpChange(events, businessId);
}
