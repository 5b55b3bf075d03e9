/** A service that the server depends on failed. The request is answered with 503 and may be retried. */
export class OutageError extends Error {
  constructor(service: string, cause: unknown) {
    super(`${service} is unavailable`, { cause });
  }
}
