import type { Logger } from 'pino';

/**
 * Work that starts at once in this process, without the caller waiting for it. It is not durable:
 * use it only where rows record the work, so that a periodic task resumes it after a crash.
 */
export interface BackgroundTasks {
  start(name: string, run: () => Promise<void>): void;
  waitForCurrentTasks(): Promise<void>;
  /** Also waits for the tasks that start in the meantime. */
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<void>>();
  return {
    start(name, run) {
      const task = run()
        .catch((error: unknown) => {
          logger.error({ err: error, task: name }, 'background task failed');
        })
        .finally(() => runningTasks.delete(task));
      runningTasks.add(task);
    },
    async waitForCurrentTasks() {
      await Promise.all(runningTasks);
    },
    async waitUntilIdle() {
      while (runningTasks.size > 0) await Promise.all(runningTasks);
    },
  };
}
