export { sensorRoutes } from './routes';
