import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import type { Services } from '../services';
import { answerErrors } from './answerErrors';
import { notFound } from './refusal';
import type { Route } from './route';
import { webApp } from './webApp';

function securityHeaders({ options }: Services): RequestHandler {
  const isHttps = options.publicUrl.startsWith('https:');
  return helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: isHttps ? [] : null } },
  });
}

function mount(app: Express, services: Services, { method, path, serve }: Route): void {
  app[method](path, (request, response) => {
    const startedAt = performance.now();
    // Only the route's pattern is logged, so no code, token or key can reach the log.
    response.on('close', () => {
      const ms = Math.round(performance.now() - startedAt);
      services.log.info({ method, path, status: response.statusCode, ms });
    });
    // The app times ages and snoozes by this, since a kitchen tablet's clock may be wrong.
    response.setHeader('Date', new Date(services.clock.now()).toUTCString());
    response.setHeader('Cache-Control', 'no-store');
    return serve(services, request, response);
  });
}

export function createApp(services: Services, routes: Route[], webRoot?: string): Express {
  const { corsOrigins, trustedProxies } = services.options;
  const app = express().set('trust proxy', trustedProxies).disable('etag').disable('x-powered-by');

  app.use(securityHeaders(services));
  if (corsOrigins.length > 0) {
    const exposedHeaders = ['Date', 'Retry-After', 'Content-Disposition'];
    app.use(cors({ origin: corsOrigins, credentials: true, exposedHeaders, maxAge: 7200 }));
  }
  for (const route of routes) mount(app, services, route);
  if (webRoot) {
    app.use('/app', webApp(webRoot));
    app.get('/', (_request, response) => response.redirect('/app/'));
  }
  app.use((_request, _response, next) => next(notFound()));
  return app.use(answerErrors(services));
}
