export { readStatus } from './readStatus';
export { alertRoutes } from './routes';
