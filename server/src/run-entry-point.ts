import { ConfigError } from './config.ts';

/** Reports a ConfigError as its message alone, because a stack trace would not help to fix it. */
export async function runEntryPoint(run: () => Promise<void>): Promise<void> {
  try {
    await run();
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
