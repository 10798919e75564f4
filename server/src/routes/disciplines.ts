import type { Route } from '../http/route';

export const disciplineRoutes: Route[] = [];
