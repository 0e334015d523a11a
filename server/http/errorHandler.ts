import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { DomainError } from '../../domain/errors';
import { isDatabaseUnavailable } from '../database/errors';
import { RateLimitError } from './rateLimit';

/** Express and its body parsers mark errors that the request caused with a 4xx `status`. */
function getRequestErrorStatus(error: unknown): number | undefined {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
  return [400, 413, 415].includes(status) ? status : undefined;
}

function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  const status = getRequestErrorStatus(error);
  if (status === 413) return new DomainError(413, 'request_too_large', 'The request body is over the size limit');
  if (status) return new DomainError(status, 'malformed_request', 'The request URL or JSON body could not be parsed');
  if (isDatabaseUnavailable(error)) {
    return new DomainError(503, 'database_unavailable', 'The database is unavailable; retry later');
  }
  return new DomainError(500, 'internal_error', 'The server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const domainError = toDomainError(error);
    if (domainError.status >= 500) {
      // The route pattern rather than the URL, which may hold an invite code.
      logger.error({ err: error, method: request.method, route: request.route?.path }, 'Request failed');
    }
    if (response.headersSent) {
      // Closing the connection is the only way left to tell the client that the body is incomplete.
      response.destroy();
      return;
    }
    if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterSeconds));
    response.status(domainError.status).json({ error: domainError.toDetails() });
  };
}
