import type { Route } from '../http/route';
import { athleteRoutes } from './athletes';
import { teamRoutes } from './teams';

export const rosterRoutes: Route[] = [...athleteRoutes, ...teamRoutes];
