import type { Route } from '~server/common/http';
import type { Job } from '~server/common/jobs';

export const healthRoutes: Route[] = [];
export const healthJobs: Job[] = [];
