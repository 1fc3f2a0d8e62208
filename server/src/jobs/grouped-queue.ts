import pLimit, { type LimitFunction } from 'p-limit';

/** An in-memory queue per group, so that a busy group does not delay the others. */
export interface GroupedQueue {
  /** Skips `task` if a task with the same `taskKey` is already waiting in its group. */
  run(groupId: string, taskKey: string, task: () => Promise<void>): Promise<void>;
}

interface Group {
  limit: LimitFunction;
  waitingKeys: Set<string>;
  taskCount: number;
}

export function createGroupedQueue(concurrencyPerGroup: number): GroupedQueue {
  const groups = new Map<string, Group>();
  return {
    async run(groupId, taskKey, task) {
      const group = groups.get(groupId) ?? {
        limit: pLimit(concurrencyPerGroup),
        waitingKeys: new Set(),
        taskCount: 0,
      };
      if (group.waitingKeys.has(taskKey)) return;
      groups.set(groupId, group);
      group.waitingKeys.add(taskKey);
      group.taskCount += 1;
      try {
        await group.limit(() => {
          group.waitingKeys.delete(taskKey);
          return task();
        });
      } finally {
        group.taskCount -= 1;
        if (group.taskCount === 0) groups.delete(groupId);
      }
    },
  };
}
