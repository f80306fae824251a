export { siteRoutes } from './routes';
export { createSite, presentSite } from './sites';
