import type { Route } from '~server/common/http';

export const tariffRoutes: Route[] = [];
