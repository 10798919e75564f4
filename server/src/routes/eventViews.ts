import type { Route } from '../http/route';

export const eventViewRoutes: Route[] = [];
