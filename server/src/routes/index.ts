import type { Route } from '../http/route';
import { accessRoutes } from './access';
import { activityRoutes } from './activities';
import { authRoutes } from './auth';
import { channelRoutes } from './channels';
import { competitionRoutes } from './competitions';
import { disciplineRoutes } from './disciplines';
import { documentRoutes } from './documents';
import { eventViewRoutes } from './eventViews';
import { eventRoutes } from './events';
import { manifestRoutes } from './manifest';
import { noticeRoutes } from './notices';
import { organiseRoutes } from './organise';
import { passRoutes } from './passes';
import { photoRoutes } from './photos';
import { resultsRoutes } from './results';
import { rosterRoutes } from './roster';
import { siteRoutes } from './site';
import { staffRoutes } from './staff';
import { weatherRoutes } from './weather';

// Express tries routes in order, so the most requested come first.
export const routes: Route[] = [
  ...manifestRoutes,
  ...resultsRoutes,
  ...disciplineRoutes,
  ...noticeRoutes,
  ...activityRoutes,
  ...eventViewRoutes,
  ...rosterRoutes,
  ...accessRoutes,
  ...passRoutes,
  ...channelRoutes,
  ...documentRoutes,
  ...photoRoutes,
  ...weatherRoutes,
  ...staffRoutes,
  ...organiseRoutes,
  ...competitionRoutes,
  ...eventRoutes,
  ...siteRoutes,
  ...authRoutes,
];
