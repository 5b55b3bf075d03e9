import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Context } from './context.js';
import { closeContext } from './create-context.js';
import { jobs } from './jobs/jobs.js';
import { startScheduler } from './jobs/scheduler.js';
import { startSocketServer } from './realtime/socket-server.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  /** Stops accepting connections and resolves when the requests and frames in progress have finished. */
  stop(): Promise<void>;
}

export async function startServer(context: Context, app: RequestListener): Promise<RunningServer> {
  const httpServer = createServer(app).listen(context.settings.PORT);
  await once(httpServer, 'listening');
  const socketServer = startSocketServer(context, httpServer);
  const { port } = httpServer.address() as AddressInfo;
  context.logger.info({ port }, 'server listening');

  return {
    port,
    async stop() {
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all([once(httpServer.close(), 'close'), socketServer.stop()]);
      clearTimeout(timeout);
    },
  };
}

/** Runs the scheduled jobs beside `server` until SIGINT or SIGTERM, then shuts both down. */
export function runUntilSignal(
  context: Context,
  server: RunningServer,
  scheduledJobs = jobs,
): void {
  const scheduler = startScheduler(context, scheduledJobs);
  const shutDown = async () => {
    context.logger.info('server stopping');
    await Promise.all([scheduler.stop(), server.stop()]);
    await closeContext(context);
  };
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(shutDown);
}
