import compression from 'compression';
import { Router, static as serveFiles } from 'express';

/** Files under these folders carry a hash of their content in their names. */
const HASHED_FOLDERS = ['/_expo', '/assets'];

export function webApp(root: string): Router {
  const router = Router().use(compression());
  for (const folder of HASHED_FOLDERS) {
    router.use(folder, serveFiles(root + folder, { immutable: true, maxAge: '1y' }));
    router.use(folder, (_request, _response, next) => next('router'));
  }
  return router
    .use(serveFiles(root))
    .get('/{*screen}', (_request, response) => response.sendFile('index.html', { root }));
}
