import type { CrashReporter } from '../../src/services/crashReporter';

export function createFakeCrashReporter(): CrashReporter {
  return { reportError: (error) => console.error('Crash report:', error) };
}
