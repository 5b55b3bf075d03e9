import { createContext } from './create-context.js';
import { createApp } from './http/app.js';
import { routes } from './routes.js';
import { startServer, runUntilSignal } from './server.js';
import { parseSettings } from './settings.js';

const context = createContext(parseSettings(process.env));
runUntilSignal(context, await startServer(context, createApp(context, routes)));
