import './load-environment.js';
import { z } from 'zod';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

/**
 * Without TLS, MySQL's password exchange needs the server's public key. mysql2 refuses to fetch it by
 * default because a network attacker could replace it, which cannot happen on loopback.
 */
function allowLoopbackKeyRetrieval(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (LOOPBACK_HOSTS.includes(url.hostname))
    url.searchParams.set('allowPublicKeyRetrieval', 'true');
  return url.href;
}

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^mysql$/ }).transform(allowLoopbackKeyRetrieval),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  TOKEN_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65535),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  /** Number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  SUPPORT_EMAIL: z.email().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: object) {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid settings (see .env.example):\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(settingsSchema, environment);
}

/** For commands that need the database and no other setting. */
export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
