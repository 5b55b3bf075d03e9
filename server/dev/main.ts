import { jobs } from '../src/jobs/jobs.js';
import { createLogger } from '../src/logger.js';
import { runUntilSignal, startServer } from '../src/server.js';
import { createDevApp } from './create-dev-app.js';
import { createDevContext } from './create-dev-context.js';
import { startDemoResponder } from './demo-responder.js';
import { demoActivityJob } from './seed/activity.js';
import { getDevSettings } from './settings.js';

// Request logs would scroll Expo's QR code out of the shared terminal.
const context = createDevContext(getDevSettings(), { logger: createLogger('warn') });
const server = await startServer(context, createDevApp(context));
startDemoResponder(context);
runUntilSignal(context, server, [...jobs, demoActivityJob]);
console.log(`The Lapel server is listening on port ${server.port}.`);
