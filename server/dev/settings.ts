import { homedir } from 'node:os';
import { join } from 'node:path';
import { parseSettings, type Settings } from '../src/settings.js';

const defaults = {
  DATABASE_URL: 'mysql://root@127.0.0.1:3306/lapel_dev',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Lapel <no-reply@lapel.example>',
  TOKEN_SECRET: 'development-secret-never-used-in-production',
  // Outside the clone, because every clone shares the default database, which lists these files.
  MEDIA_DIRECTORY: join(homedir(), '.lapel', 'media'),
  PORT: '4000',
  SUPPORT_EMAIL: 'support@lapel.example',
};

export function getDevSettings(overrides: NodeJS.ProcessEnv = {}): Settings {
  return parseSettings({ ...defaults, ...process.env, ...overrides });
}

/** Ignores the environment, so that a setting in server/.env, such as REDIS_URL, changes no test. */
export function getTestSettings(overrides: NodeJS.ProcessEnv): Settings {
  return parseSettings({ ...defaults, ...overrides });
}

/** The URL of another database on the MySQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevSettings().DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}
