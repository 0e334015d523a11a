import type { ServerArea } from '../context';
import { FALLBACK_JOB, planFallbackJobs } from './planFallbackJobs';
import { runFallbackJob } from './runFallbackJob';

export const reminderArea: ServerArea = {
  planJobs: planFallbackJobs,
  createJobHandlers: (context) => ({
    [FALLBACK_JOB]: (payload, { addJob }) => runFallbackJob(context, payload, addJob),
  }),
};
