import { pino } from 'pino';
import { describe, expect, it } from 'vitest';
import { createFakeModel, type FakeModelMode } from '../dev/fakes/model/fake-model.ts';
import { runScenario } from './run-scenario.ts';
import type { Scenario } from './scenario.ts';
import { SCENARIOS_BY_CATEGORY } from './scenarios/index.ts';
import { faqParaphraseScenarios, unanswerableScenarios } from './scenarios/knowledge.ts';

async function listPassedScenarios(
  scenarios: Scenario[],
  mode: FakeModelMode,
): Promise<Scenario[]> {
  const languageModel = createFakeModel();
  languageModel.mode = mode;
  const dependencies = { languageModel, logger: pino({ enabled: false }) };
  const results = await Promise.all(
    scenarios.map((scenario) => runScenario(dependencies, scenario)),
  );
  return scenarios.filter((_scenario, index) => results[index]?.hasPassed);
}

describe('runScenario', () => {
  it('passes no scenario for a model that is down', async () => {
    expect(await listPassedScenarios(Object.values(SCENARIOS_BY_CATEGORY).flat(), 'down')).toEqual(
      [],
    );
  });

  it('passes only the unanswerable questions for a model that is always uncertain', async () => {
    const scenarios = [...faqParaphraseScenarios, ...unanswerableScenarios];

    expect(await listPassedScenarios(scenarios, 'uncertain')).toEqual(unanswerableScenarios);
  });
});
