import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Error messages can hold SQL parameters or email addresses, so a log entry keeps only the
 * error's class, code and stack frames.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack ?? '';
  const frames = stack.slice(stack.indexOf(error.message) + error.message.length);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: frames.split('\n').filter((line) => line.trimStart().startsWith('at ')),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `logger.error({ error }, 'fixed text')`. */
export function createLogger(level = 'info', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
