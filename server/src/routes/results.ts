import type { Route } from '../http/route';

export const resultsRoutes: Route[] = [];
