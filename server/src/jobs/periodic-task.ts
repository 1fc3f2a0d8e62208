import type { Logger } from 'pino';
import type { Dependencies } from '../dependencies.ts';

/** Runs in every server process, so `run` must claim the rows that it acts on. */
export interface PeriodicTask {
  name: string;
  intervalMs: number;
  /** Runs on reserved database connections, so that it never waits behind a backlog of requests. */
  enforcesDeadline?: boolean;
  run(dependencies: Dependencies): Promise<void>;
}

export interface Stoppable {
  /** Resolves when the work in progress has finished. */
  stop(): Promise<void>;
}

/** Calls `run` now, and again intervalMs after each call ends. A failure is logged. */
export function startRepeating(
  logger: Logger,
  name: string,
  intervalMs: number,
  run: () => Promise<void>,
): Stoppable {
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void>;

  async function runAndReschedule(): Promise<void> {
    try {
      await run();
    } catch (error) {
      logger.error({ err: error, task: name }, 'periodic task failed');
    }
    timer = setTimeout(() => {
      currentRun = runAndReschedule();
    }, intervalMs);
  }

  currentRun = runAndReschedule();
  return {
    async stop() {
      await currentRun;
      clearTimeout(timer);
    },
  };
}
