import { expect, test, vi } from 'vitest';
import { JOB_LEASE_MS, runJobOnce } from '../../src/jobs/scheduler.js';
import { MINUTE_MS } from '../../src/utils/time.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

function createJob() {
  return { name: 'example', schedule: '*/10 * * * *', run: vi.fn(async () => {}) };
}

/** Starts a run that never finishes, as on a process that hangs or was killed. */
function startUnfinishedRun(job) {
  return new Promise((resolve, reject) => {
    job.run.mockImplementationOnce(() => {
      resolve(undefined);
      return new Promise(() => {});
    });
    runJobOnce(server.context, job).catch(reject);
  });
}

test('of five processes that reach an occurrence together, one runs the job', async () => {
  const job = createJob();
  await Promise.all(Array.from({ length: 5 }, () => runJobOnce(server.context, job)));
  expect(job.run).toHaveBeenCalledTimes(1);
});

test('a process that reaches a finished occurrence late does not repeat it', async () => {
  const job = createJob();
  await runJobOnce(server.context, job);
  server.clock.advance(5000);
  await runJobOnce(server.context, job);
  expect(job.run).toHaveBeenCalledTimes(1);
});

test('the next occurrence runs, also after a failure', async () => {
  const job = createJob();
  job.run.mockRejectedValueOnce(new Error('job failure'));
  await expect(runJobOnce(server.context, job)).rejects.toThrow('job failure');
  server.clock.advance(10 * MINUTE_MS);
  await runJobOnce(server.context, job);
  expect(job.run).toHaveBeenCalledTimes(2);
});

test('the next occurrence is skipped while a run is in progress', async () => {
  const job = createJob();
  await startUnfinishedRun(job);
  server.clock.advance(10 * MINUTE_MS);
  await runJobOnce(server.context, job);
  expect(job.run).toHaveBeenCalledTimes(1);
});

test('the job of a killed process runs again when its lease has expired', async () => {
  const job = createJob();
  await startUnfinishedRun(job);
  server.clock.advance(JOB_LEASE_MS);
  await runJobOnce(server.context, job);
  expect(job.run).toHaveBeenCalledTimes(2);
});
