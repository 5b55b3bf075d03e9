import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTaskQueue } from '../../src/jobs/task-queue.js';
import { createLogger } from '../../src/logger.js';

test('a task starts when the previous one has ended', async () => {
  const queue = createTaskQueue(createLogger('silent'));
  const events = [];
  queue.add('first', () => setImmediate().then(() => void events.push('first ended')));
  queue.add('second', async () => void events.push('second started'));
  await queue.drain();
  expect(events).toEqual(['first ended', 'second started']);
});

test('a failed task does not stop the next', async () => {
  const queue = createTaskQueue(createLogger('silent'));
  let hasRun = false;
  queue.add('failing', () => Promise.reject(new Error('expected failure')));
  queue.add('next', async () => void (hasRun = true));
  await queue.drain();
  expect(hasRun).toBe(true);
});
