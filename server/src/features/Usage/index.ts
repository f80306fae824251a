export { readSiteEnergy, type SiteInZone } from './readSiteEnergy';
export { readUsage } from './readUsage';
export { usageRoutes } from './routes';
