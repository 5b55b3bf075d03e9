import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { OutageError } from '../adapters/outage-error.js';
import { isDatabaseOutage } from '../database/transaction.js';
import { ApiError, createParameterError } from './api-error.js';

const OUTAGE_RETRY_SECONDS = 5;

/** Maps any thrown value to the error that a client may see, and logs unexpected ones. */
export function convertToApiError(logger: Logger, error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return createParameterError('path', 'invalid percent-encoding');
  if (error instanceof OutageError || isDatabaseOutage(error)) {
    const message = error instanceof OutageError ? error.message : 'the database is unavailable';
    logger.error({ error }, message);
    return new ApiError('service_unavailable', message, {
      retryAfterSeconds: OUTAGE_RETRY_SECONDS,
    });
  }
  logger.error({ error }, 'unexpected error');
  return new ApiError('internal_error', 'unexpected server error');
}

/** Answers with JSON, or with the HTML from `renderPage` when it is given. */
export function createErrorHandler(
  logger: Logger,
  renderPage?: (error: ApiError) => string,
): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const apiError = convertToApiError(logger, error);
    const retryAfterSeconds = apiError.details?.retryAfterSeconds;
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response.status(apiError.status).set('Cache-Control', 'no-store');
    if (renderPage) response.type('html').send(renderPage(apiError));
    else response.json(apiError);
  };
}
