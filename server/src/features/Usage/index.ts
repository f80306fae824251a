import type { Route } from '~server/common/http';

export const usageRoutes: Route[] = [];
