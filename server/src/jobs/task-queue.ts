import type { Logger } from 'pino';

/** Runs work that a response need not wait for. A task is lost if the process is killed. */
export interface TaskQueue {
  /** A failure is logged under `name`. */
  add(name: string, task: () => Promise<void>): void;
  /** Resolves when the tasks added so far have ended. */
  drain(): Promise<void>;
}

/** Tasks run one at a time, so that a burst takes one database connection. */
export function createTaskQueue(logger: Logger): TaskQueue {
  let lastTask = Promise.resolve();
  return {
    add(name, task) {
      lastTask = lastTask.then(task).catch((error) => logger.error({ error, name }, 'task failed'));
    },
    drain: () => lastTask,
  };
}
