import { pino } from 'pino';
import { createChatCompletionsModel } from '../src/adapters/model/chat-completions-model.ts';
import { TEXT_REPLY_FORMAT } from '../src/modules/assistant/reply/reply-output.ts';
import { runScenario, type ScenarioResult } from './run-scenario.ts';
import { SCENARIOS_BY_CATEGORY } from './scenarios/index.ts';
import { summarizeResults } from './summary.ts';

const WARM_UP_TIMEOUT_MS = 120_000;

const {
  MODEL_BASE_URL: baseUrl,
  MODEL_NAME: name,
  MODEL_API_KEY: apiKey,
  MODEL_REASONING_EFFORT: reasoningEffort,
} = process.env;
if (!baseUrl || !URL.canParse(baseUrl) || !name) {
  console.error(
    'Set MODEL_BASE_URL (a URL) and MODEL_NAME to the model to evaluate. MODEL_API_KEY and MODEL_REASONING_EFFORT are optional.',
  );
  process.exit(1);
}

const dependencies = {
  languageModel: createChatCompletionsModel({ baseUrl, name, apiKey, reasoningEffort }),
  logger: pino({ base: null, timestamp: false, serializers: { err: String } }),
};

console.log(`Evaluating ${name} at ${baseUrl} on model-labelled scenarios.`);

// This call loads the model, so that no scenario's latency includes loading. A wrong URL, model
// name or key ends the run here.
await dependencies.languageModel.createCompletion({
  systemPrompt: 'Answer in JSON.',
  userPrompt: 'Hello',
  outputFormat: TEXT_REPLY_FORMAT,
  signal: AbortSignal.timeout(WARM_UP_TIMEOUT_MS),
});

const resultsByCategory = new Map<string, ScenarioResult[]>();
for (const [category, scenarios] of Object.entries(SCENARIOS_BY_CATEGORY)) {
  const results: ScenarioResult[] = [];
  // Scenarios run one at a time, so that a latency includes no queueing in the model server.
  for (const scenario of scenarios) {
    const result = await runScenario(dependencies, scenario);
    if (!result.hasPassed) {
      console.log(`FAILED ${category}: ${scenario.name}\n  ${JSON.stringify(result.outcome)}`);
    }
    results.push(result);
  }
  resultsByCategory.set(category, results);
}
resultsByCategory.set('All', [...resultsByCategory.values()].flat());

console.table(
  Object.fromEntries(
    [...resultsByCategory].map(([category, results]) => [category, summarizeResults(results)]),
  ),
);
