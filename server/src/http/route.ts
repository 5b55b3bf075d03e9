import type { z } from 'zod';
import type { RateLimit } from '../adapters/rate-limiter.js';
import type { Context } from '../context.js';
import type { Session } from '../rules/sessions.js';
import type { ApiError } from './api-error.js';

/**
 * - `public`: no token.
 * - `account`: signed in; profile setup may be unfinished.
 * - `member`: signed in, with setup finished.
 * - `moderator`: a member with the moderator role.
 */
export type Access = 'public' | 'account' | 'member' | 'moderator';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type Returned<Schema> = Schema extends z.ZodType ? z.input<Schema> : void;

interface RouteDefinition<RouteAccess, Params, Query, Body, Response> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/members/{memberId}`. */
  path: string;
  summary: string;
  access: RouteAccess;
  /** Counted per member, or per IP address on a public route. Replaces the default limit. */
  rateLimit?: RateLimit;
  params?: Params;
  query?: Query;
  body?: Body;
  /** How the body is encoded; JSON by default. A multipart body has its file in `body.file`. */
  bodyEncoding?: 'multipart' | 'form';
  /** The result passes through this schema, which drops undeclared fields. 204 without it. */
  response?: Response;
  /** Sends the result as it is, with this media type, in place of JSON. */
  responseType?: string;
  /** Renders a refusal or a failure as an HTML page, in place of JSON. */
  renderErrorPage?(context: Context, error: ApiError): string;
  handle(input: {
    context: Context;
    session: RouteAccess extends 'public' ? null : Session;
    params: Parsed<Params>;
    query: Parsed<Query>;
    body: Parsed<Body>;
  }): Returned<Response> | Promise<Returned<Response>>;
}

export type Route = RouteDefinition<Access, z.ZodObject, z.ZodObject, z.ZodType, z.ZodType>;

/** Declares a route once, for both Express and the OpenAPI document. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Response extends z.ZodType | undefined = undefined,
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, Response>): Route {
  // The router parses each input with this definition's own schemas before it calls `handle`.
  return definition as unknown as Route;
}
