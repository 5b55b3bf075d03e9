import type { ApiError, ErrorCode } from './generated/api';

const MAX_AUTOMATIC_RETRY_SECONDS = 60;

/** The server's codes, plus the two failures in which it gave no answer. */
export type RequestErrorCode = ErrorCode | 'network_error' | 'timeout';

/** The refusals of a message or gift that do not apply to a Premium member. */
export const CODES_LIFTED_BY_PREMIUM: RequestErrorCode[] = [
  'messages_restricted',
  'conversation_limit_reached',
];

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
    readonly details: NonNullable<ApiError['details']> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

/** True when the same request may succeed soon; false for a definite refusal. */
export function isRetryable(error: unknown): boolean {
  if (hasErrorCode(error, 'rate_limited')) {
    return (error.details.retryAfterSeconds ?? 0) <= MAX_AUTOMATIC_RETRY_SECONDS;
  }
  return hasErrorCode(error, 'network_error', 'timeout', 'internal_error', 'service_unavailable');
}
