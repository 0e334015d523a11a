import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs each request by its route pattern. URLs, headers and bodies may hold codes, tokens and titles. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAtMs = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startedAtMs);
      const { method, route } = request;
      logger.debug({ method, route: route?.path, status: response.statusCode, durationMs }, 'Request finished');
    });
    next();
  };
}
