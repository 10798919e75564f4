import type { Route } from '../http/route';

export const channelRoutes: Route[] = [];
