import type { Route } from '~server/common/http';
import type { Job } from '~server/common/jobs';

export const notificationRoutes: Route[] = [];
export const notificationJobs: Job[] = [];
