import type { Job } from '~server/common/jobs';

export const rollUpJobs: Job[] = [];
