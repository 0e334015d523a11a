import { secondsInDay, secondsInWeek } from 'date-fns/constants';
import { Router } from 'express';

import { DomainError } from '../../domain/errors';
import { assertAdult } from '../../domain/households/roles';
import { idSchema } from '../../domain/input/schemas';
import { authenticateMember } from '../auth/authenticate';
import type { ServerContext } from '../context';
import { createSharedRateLimiter, enforceRateLimit } from '../http/rateLimit';
import { createRequestQueue } from '../http/requestQueue';
import { readUpload } from './readUpload';
import { shrinkImage } from './shrinkImage';

const UPLOAD_RATE_LIMIT = { name: 'media_upload', requestCount: 500, windowSeconds: secondsInDay };

export function createMediaRouter(context: ServerContext): Router {
  const { pool, getNow } = context;
  const uploadLimiter = createSharedRateLimiter(pool, UPLOAD_RATE_LIMIT);
  const enqueueUpload = createRequestQueue();
  const router = Router();

  router.post('/media', async (request, response) => {
    const { householdId, member, sessionId } = await authenticateMember(context, request);
    assertAdult(member, 'upload images');
    await enforceRateLimit(uploadLimiter, householdId);
    await enqueueUpload(sessionId, response, async () => {
      const content = await shrinkImage(await readUpload(request, response));
      // A repeated upload gets the first one's id.
      const { rows } = await pool.query<{ id: string }>(
        `insert into media (household_id, content, uploaded_at) values ($1, $2, $3)
       on conflict (household_id, content_hash) do update set uploaded_at = $3 returning id`,
        [householdId, content, getNow()],
      );
      response.json(rows[0]);
    });
  });

  router.get('/media/:id', async (request, response) => {
    const { householdId } = await authenticateMember(context, request);
    const { rows } = await pool.query<{ content: Buffer }>(
      'select content from media where id = $1 and household_id = $2',
      [idSchema.safeParse(request.params.id).data, householdId],
    );
    if (!rows[0]) throw new DomainError(404, 'not_found', 'The household has no image with this id');
    response.set('Cache-Control', `private, max-age=${secondsInWeek}, immutable`).vary('Authorization');
    response.type('jpeg').end(rows[0].content);
  });

  return router;
}
