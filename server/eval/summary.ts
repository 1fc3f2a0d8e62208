import type { ScenarioResult } from './run-scenario.ts';

export function formatPercentage(count: number, total: number): string {
  return `${((100 * count) / total).toFixed(1)}%`;
}

/** Returns one row of the report's table. */
export function summarizeResults(
  results: Pick<ScenarioResult, 'hasPassed' | 'durationMs'>[],
): Record<string, string | number | undefined> {
  const passCount = results.filter(({ hasPassed }) => hasPassed).length;
  const durations = results
    .map(({ durationMs }) => Math.round(durationMs))
    .sort((first, second) => first - second);
  return {
    passed: `${passCount}/${results.length}`,
    'pass rate': formatPercentage(passCount, results.length),
    'median ms': durations[Math.floor(durations.length / 2)],
    'maximum ms': durations.at(-1),
  };
}
