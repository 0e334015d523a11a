import { millisecondsInWeek } from 'date-fns/constants';

import { addMs } from '../../domain/time/timestamps';
import type { ServerContext } from '../context';

/** Covers the gap between an upload and its recipe's save, and a deletion that an offline phone undoes. */
export const UNUSED_MEDIA_RETENTION_MS = millisecondsInWeek;

export async function deleteUnusedMedia({ pool, getNow }: ServerContext): Promise<void> {
  await pool.query(
    `delete from media where uploaded_at < $1 and not exists (
       select from recipes
       where household_id = media.household_id and image_id = media.id and (deleted_at is null or deleted_at >= $1)
     )`,
    [addMs(getNow(), -UNUSED_MEDIA_RETENTION_MS)],
  );
}
