import { createSmtpMailer } from '../src/adapters/mailer.js';
import { jobs } from '../src/jobs/jobs.js';
import { createLogger } from '../src/logger.js';
import { runUntilSignal, startServer } from '../src/server.js';
import { createDevApp } from './create-dev-app.js';
import { createDevContext } from './create-dev-context.js';
import { startDemoResponder } from './demo-responder.js';
import { demoActivityJob } from './seed/activity.js';
import { getDevSettings } from './settings.js';

const settings = getDevSettings();
const realMailer = process.env.SMTP_URL
  ? createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM)
  : undefined;
// Request logs would scroll Expo's QR code out of the shared terminal.
const context = createDevContext(settings, { logger: createLogger('warn') }, realMailer);
const server = await startServer(context, createDevApp(context));
startDemoResponder(context);
runUntilSignal(context, server, [...jobs, demoActivityJob]);
console.log(`The Lapel server is listening on port ${server.port}.`);
