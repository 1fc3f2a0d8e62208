import type { Dependencies } from '../src/dependencies.ts';
import { composeReply } from '../src/modules/assistant/reply/compose-reply.ts';
import { buildHistory } from '../src/modules/assistant/reply/history.ts';
import { buildReplyContext } from '../src/modules/assistant/reply/reply-context.ts';
import type { ReplyOutcome } from '../src/modules/assistant/reply/reply-types.ts';
import { SALON } from './businesses.ts';
import type { Scenario } from './scenario.ts';

/** A Thursday morning. */
const DEFAULT_TIME = new Date('2027-01-14T10:00:00Z');
/** The time that the reply pipeline gives to all model attempts together. */
const MODEL_TIMEOUT_MS = 11_000;

export interface ScenarioResult {
  outcome: ReplyOutcome;
  hasPassed: boolean;
  durationMs: number;
}

export async function runScenario(
  dependencies: Pick<Dependencies, 'languageModel' | 'logger'>,
  scenario: Scenario,
): Promise<ScenarioResult> {
  const { knowledge = SALON, booking = null, history = [], message } = scenario;
  const request = {
    knowledge: { ...knowledge, business: { ...knowledge.business, ...booking?.business } },
    customer: { id: null, name: 'Sofia Alvarez', phone: '+12025550143', language: null },
    history: buildHistory([...history, { sender: 'customer', body: message }]),
    isFirstReply: history.length === 0,
    signal: AbortSignal.timeout(MODEL_TIMEOUT_MS),
  };

  const startTime = performance.now();
  const outcome = await composeReply(
    dependencies,
    buildReplyContext(request, booking, booking?.now ?? DEFAULT_TIME),
  );
  return {
    outcome,
    durationMs: performance.now() - startTime,
    hasPassed: scenario.isExpected(outcome),
  };
}
