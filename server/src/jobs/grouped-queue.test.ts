import { expect, it, vi } from 'vitest';
import { createGroupedQueue } from './grouped-queue.ts';

const runForever = () => new Promise<void>(() => undefined);

it('runs a task while another group is at its limit', async () => {
  const queue = createGroupedQueue(1);
  const task = vi.fn().mockResolvedValue(undefined);
  void queue.run('busy', 'first', runForever);

  await queue.run('idle', 'second', task);

  expect(task).toHaveBeenCalledOnce();
});

it('skips a task whose key is already waiting', async () => {
  const queue = createGroupedQueue(1);
  const task = vi.fn().mockResolvedValue(undefined);

  await Promise.all([queue.run('group', 'key', task), queue.run('group', 'key', task)]);

  expect(task).toHaveBeenCalledOnce();
});
