export { readSiteEnergy } from './readSiteEnergy';
export { readUsage } from './readUsage';
export { usageRoutes } from './routes';
