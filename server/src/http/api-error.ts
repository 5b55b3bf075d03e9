import { z } from 'zod';

const statusByCode = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_attempts_exhausted: 400,
  birth_date_required: 400,
  text_not_allowed: 400,
  photo_invalid: 400,
  photo_too_many_pixels: 400,
  invite_invalid: 400,
  receipt_invalid: 400,
  unauthorized: 401,
  insufficient_points: 402,
  underage: 403,
  account_suspended: 403,
  setup_required: 403,
  forbidden: 403,
  premium_required: 403,
  messages_restricted: 403,
  not_found: 404,
  member_unavailable: 404,
  setup_incomplete: 409,
  photo_limit_reached: 409,
  last_photo: 409,
  position_required: 409,
  nothing_to_unlock: 409,
  promotion_active: 409,
  promotion_location_off: 409,
  promotion_explore_off: 409,
  receipt_already_used: 409,
  already_resolved: 409,
  body_too_large: 413,
  photo_too_large: 413,
  rate_limited: 429,
  conversation_limit_reached: 429,
  post_limit_reached: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof statusByCode;

const errorDetailsSchema = z
  .object({
    parameter: z.string(),
    attemptsLeft: z.int(),
    limit: z.int(),
    retryAfterSeconds: z.int(),
    balance: z.int(),
    cost: z.int(),
    reason: z.string(),
  })
  .partial();

type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(statusByCode) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: errorDetailsSchema.optional(),
  })
  .meta({ id: 'ApiError' });

/** A refusal with a stable `code` for the app and a technical `message` for developers. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
    this.status = statusByCode[code];
  }

  toJSON(): z.infer<typeof apiErrorSchema> {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function createParameterError(parameter: string, problem: string): ApiError {
  return new ApiError('invalid_request', `${parameter}: ${problem}`, { parameter });
}

/** Parses client input, and throws an error that names the first invalid parameter. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createParameterError(issue?.path.join('.') || 'body', issue?.message ?? 'invalid value');
}
