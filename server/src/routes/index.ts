import type { Route } from '../http/route';
import { accessRoutes } from './access';
import { activityRoutes } from './activities';
import { administrationRoutes } from './administration';
import { aircraftRoutes } from './aircraft';
import { athleteRoutes } from './athletes';
import { authRoutes } from './auth';
import { channelRoutes } from './channels';
import { competitionRoutes } from './competitions';
import { confirmationRoutes } from './confirmations';
import { deviceRoutes } from './devices';
import { disciplineRoutes } from './disciplines';
import { documentRoutes } from './documents';
import { eventViewRoutes } from './eventViews';
import { eventRoutes } from './events';
import { loadRoutes } from './loads';
import { manifestRoutes } from './manifest';
import { noticeRoutes } from './notices';
import { organiseRoutes } from './organise';
import { passRoutes } from './passes';
import { photoRoutes } from './photos';
import { resultsRoutes } from './results';
import { siteRoutes } from './site';
import { staffRoutes } from './staff';
import { teamRoutes } from './teams';
import { timeZoneRoutes } from './timeZones';
import { weatherRoutes } from './weather';

// Express tries routes in order, so the most requested come first.
export const routes: Route[] = [
  ...manifestRoutes,
  ...loadRoutes,
  ...resultsRoutes,
  ...competitionRoutes,
  ...eventRoutes,
  ...eventViewRoutes,
  ...noticeRoutes,
  ...activityRoutes,
  ...teamRoutes,
  ...athleteRoutes,
  ...documentRoutes,
  ...photoRoutes,
  ...weatherRoutes,
  ...channelRoutes,
  ...siteRoutes,
  ...deviceRoutes,
  ...accessRoutes,
  ...passRoutes,
  ...confirmationRoutes,
  ...disciplineRoutes,
  ...aircraftRoutes,
  ...organiseRoutes,
  ...staffRoutes,
  ...authRoutes,
  ...administrationRoutes,
  ...timeZoneRoutes,
];
