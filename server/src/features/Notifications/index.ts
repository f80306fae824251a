export { announce, lockAlerts } from './announce';
export { notificationJobs } from './jobs';
export { endOutages } from './outages';
export { notificationRoutes } from './routes';
