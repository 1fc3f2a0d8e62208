import { pino } from 'pino';
import { createChatCompletionsModel } from '../src/adapters/model/chat-completions-model.ts';
import { runScenario, type ScenarioResult } from './run-scenario.ts';
import { SCENARIOS_BY_CATEGORY } from './scenarios/index.ts';
import { summarizeResults } from './summary.ts';

const { MODEL_BASE_URL: baseUrl, MODEL_NAME: name, MODEL_API_KEY: apiKey } = process.env;
if (!baseUrl || !URL.canParse(baseUrl) || !name) {
  console.error(
    'Set MODEL_BASE_URL (a URL) and MODEL_NAME to the model to evaluate. MODEL_API_KEY is optional.',
  );
  process.exit(1);
}

const dependencies = {
  languageModel: createChatCompletionsModel({ baseUrl, name, apiKey }),
  logger: pino({ base: null, timestamp: false, serializers: { err: String } }),
};

console.log(`Evaluating ${name} at ${baseUrl} on model-labelled scenarios.`);

const resultsByCategory = new Map<string, ScenarioResult[]>();
for (const [category, scenarios] of Object.entries(SCENARIOS_BY_CATEGORY)) {
  const results: ScenarioResult[] = [];
  // Scenarios run one at a time, so that a latency includes no queueing in the model server.
  for (const scenario of scenarios) {
    const result = await runScenario(dependencies, scenario);
    if (!result.hasPassed)
      console.log(`FAILED ${category}: ${scenario.name}\n  ${JSON.stringify(result.outcome)}`);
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
