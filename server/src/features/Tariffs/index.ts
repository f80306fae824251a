export { tariffRoutes } from './routes';
export { TARIFFS_OF_SITE, tariffsOf } from './tariffs';
