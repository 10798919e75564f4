import type { Route } from '../http/route';

export const passRoutes: Route[] = [];
