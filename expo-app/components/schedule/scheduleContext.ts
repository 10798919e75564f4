import type { Activity } from '@loadcall/shared/models/activity';
import type { Competition } from '@loadcall/shared/models/competition';
import type { Clashes } from '@loadcall/shared/schedule/clashes';
import type { VenueZone } from '@loadcall/shared/time/venueTime';
import { createContext, use } from 'react';

/** How one screen presents its activities. */
export interface SchedulePresentation {
  zone: VenueZone;
  /** Activities of these sports are tagged with the sport's name. */
  sports?: Competition[];
  clashes?: Clashes;
  /** Returns undefined for an activity that cannot be pressed. */
  getPressHandler?: (activity: Activity) => (() => void) | undefined;
}

export const ScheduleContext = createContext<SchedulePresentation | null>(null);

export function useSchedulePresentation(): SchedulePresentation {
  const presentation = use(ScheduleContext);
  if (!presentation) throw new Error('useSchedulePresentation requires a ScheduleContext provider');
  return presentation;
}
