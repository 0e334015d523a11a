import type { ServerArea } from '../context';
import { deleteUnusedMedia } from './deleteUnusedMedia';
import { createMediaRouter } from './routes';

export const mediaArea: ServerArea = {
  createRouter: createMediaRouter,
  createJobHandlers: (context) => ({ delete_unused_media: () => deleteUnusedMedia(context) }),
  cronItems: [{ task: 'delete_unused_media', match: '40 3 * * *' }],
};
