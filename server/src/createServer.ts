import type { Express } from 'express';

import { createApp, type Route } from './common/http';
import type { Job } from './common/jobs';
import type { Services } from './common/services';
import { alertRoutes } from './features/Alerts';
import { applianceRoutes } from './features/Appliances';
import { authJobs, authRoutes } from './features/Auth';
import { feedKeyRoutes } from './features/FeedKeys';
import { feedRoutes } from './features/Feeds';
import { healthJobs, healthRoutes } from './features/Health';
import { insightRoutes } from './features/Insights';
import { liveRoutes } from './features/Live';
import { meRoutes } from './features/Me';
import { notificationJobs, notificationRoutes } from './features/Notifications';
import { organisationRoutes } from './features/Organisations';
import { passkeyRoutes } from './features/Passkeys';
import { readingJobs } from './features/Readings';
import { reportRoutes } from './features/Reports';
import { rollUpJobs } from './features/RollUps';
import { sensorRoutes } from './features/Sensors';
import { siteRoutes } from './features/Sites';
import { tariffRoutes } from './features/Tariffs';
import { teamRoutes } from './features/Team';
import { usageRoutes } from './features/Usage';

/** The busiest come first, since Express tries them in order. */
export const ROUTES: Route[] = [
  ...feedRoutes,
  ...liveRoutes,
  ...alertRoutes,
  ...usageRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...passkeyRoutes,
  ...meRoutes,
  ...organisationRoutes,
  ...teamRoutes,
  ...notificationRoutes,
  ...siteRoutes,
  ...tariffRoutes,
  ...applianceRoutes,
  ...sensorRoutes,
  ...feedKeyRoutes,
  ...insightRoutes,
  ...reportRoutes,
];

/** In the order that a reading travels. */
export const JOBS: Job[] = [
  ...rollUpJobs,
  ...healthJobs,
  ...notificationJobs,
  ...readingJobs,
  ...authJobs,
];

export interface Additions {
  /** The folder of the app's web build. */
  webRoot?: string;
  routes?: Route[];
}

export const createServer = (
  services: Services,
  { webRoot, routes = [] }: Additions = {},
): Express => createApp(services, [...ROUTES, ...routes], webRoot);
