import type { Route } from '~server/common/http';
import type { Job } from '~server/common/jobs';

export const feedRoutes: Route[] = [];
export const feedJobs: Job[] = [];
