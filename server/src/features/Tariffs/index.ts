export { tariffRoutes } from './routes';
export { TARIFFS_OF_SITE } from './tariffs';
