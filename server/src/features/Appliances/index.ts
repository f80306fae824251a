export { applianceRoutes } from './routes';
