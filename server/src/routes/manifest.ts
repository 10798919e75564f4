import type { Route } from '../http/route';

export const manifestRoutes: Route[] = [];
