import type { Route } from '~server/common/http';
import type { Job } from '~server/common/jobs';

export const authRoutes: Route[] = [];
export const authJobs: Job[] = [];
