import type { Route } from '~server/common/http';

export const meRoutes: Route[] = [];
