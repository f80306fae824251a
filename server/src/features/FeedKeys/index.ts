export { feedKeyRoutes } from './routes';
