import express, { type Express } from 'express';
import helmet from 'helmet';

import { NO_CAPABILITIES } from '../domain/accounts/capabilities';
import { DomainError } from '../domain/errors';
import { MAX_OPS_REQUEST_BYTES } from '../domain/sync/protocol';
import { serverAreas } from './areas';
import type { ServerContext } from './context';
import { createErrorHandler } from './http/errorHandler';
import { createRequestLog } from './http/requestLog';
import { createSyncRouter } from './sync/routes';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.disable('etag');
  app.disable('x-powered-by');
  app.set('trust proxy', context.settings.TRUST_PROXY);
  if (context.logger.isLevelEnabled('debug')) app.use(createRequestLog(context.logger));
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store').setHeader('X-Content-Type-Options', 'nosniff');
    next();
  });
  // Before helmet, whose other headers concern pages and are twice the size of an empty sync.
  app.use(createSyncRouter(context));
  app.use(helmet());
  for (const area of serverAreas) {
    if (area.createUploadRouter) app.use(area.createUploadRouter(context));
  }
  app.use(express.json({ limit: MAX_OPS_REQUEST_BYTES }));

  for (const area of serverAreas) {
    if (area.createRouter) app.use(area.createRouter(context));
  }
  app.get('/capabilities', (_request, response) => {
    response.json(Object.assign({}, NO_CAPABILITIES, ...serverAreas.map((area) => area.getCapabilities?.(context))));
  });
  app.get('/health', async (_request, response) => {
    await context.pool.query('select');
    response.json({ status: 'ok' });
  });

  app.use((request) => {
    throw new DomainError(404, 'unknown_route', `No route matches this ${request.method} request`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
