import { z } from 'zod';
import { nameSchema } from './fields';

/** Deleting an event or a competition requires its name. */
export const deletionSchema = z.object({ name: nameSchema });

export interface SetupCounts {
  athleteCount: number;
  teamCount: number;
  disciplineCount: number;
  aircraftCount: number;
  activityCount: number;
  invitationCodeCount: number;
  staffCount: number;
}

export interface OrganiseSummary extends SetupCounts {
  pendingPhotoCount: number;
  unansweredThreadCount: number;
  unconfirmedNoticeCount: number;
}
