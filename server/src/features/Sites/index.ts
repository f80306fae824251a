import type { Route } from '~server/common/http';

export const siteRoutes: Route[] = [];
