import { Router } from 'express';

import type { ServerArea } from '../context';
import { createFeedRouter } from './feeds/routes';
import { createGoogleRouter } from './google/routes';
import { calendarCronItems, createCalendarJobHandlers, planCalendarJobs } from './jobs';
import { createUploadRouter } from './uploadRoutes';

export const calendarArea: ServerArea = {
  createUploadRouter,
  createRouter: (context) => Router().use(createFeedRouter(context), createGoogleRouter(context)),
  createJobHandlers: createCalendarJobHandlers,
  cronItems: calendarCronItems,
  planJobs: planCalendarJobs,
  getCapabilities: ({ googleCalendar }) => ({ google_calendar: googleCalendar !== undefined }),
};
