import { Router } from 'express';
import { z } from 'zod';

import { DomainError, parseInput } from '../../domain/errors';
import { idSchema } from '../../domain/input/schemas';
import type { TaskCompletion, TaskHistoryPage } from '../../domain/tasks/types';
import { authenticateMember } from '../auth/authenticate';
import type { ServerContext } from '../context';

const HISTORY_PAGE_SIZE = 100;

const historyRequestSchema = z.object({ id: idSchema, offset: z.coerce.number().int().min(0).default(0) });

export function createTaskRouter(context: ServerContext): Router {
  const { pool } = context;
  const router = Router();

  router.get('/tasks/:id/completions', async (request, response) => {
    const { householdId } = await authenticateMember(context, request);
    const { id, offset } = parseInput(historyRequestSchema, { ...request.query, ...request.params });
    const task = await pool.query('select from tasks where id = $1 and household_id = $2', [id, householdId]);
    if (task.rowCount === 0) throw new DomainError(404, 'not_found', `tasks has no row with id ${id}`);

    const { rows } = await pool.query<{ completion: TaskCompletion }>(
      `select sync_json::json as completion from task_completions
       where task_id = $1 order by completed_at desc, id offset $2 limit $3`,
      [id, offset, HISTORY_PAGE_SIZE + 1],
    );
    response.json({
      completions: rows.slice(0, HISTORY_PAGE_SIZE).map((row) => row.completion),
      next_offset: rows.length > HISTORY_PAGE_SIZE ? offset + HISTORY_PAGE_SIZE : null,
    } satisfies TaskHistoryPage);
  });

  return router;
}
