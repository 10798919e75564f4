import type { Route } from '../http/route';

export const organiseRoutes: Route[] = [];
