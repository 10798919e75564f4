import { z } from 'zod';
import type { Status } from '../time/status';
import type { VenueZone } from '../time/venueTime';
import type { Competition } from './competition';
import { instantSchema, nameSchema, timeZoneSchema } from './fields';

export const eventInputSchema = z.object({
  name: nameSchema,
  timeZone: timeZoneSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type EventInput = z.output<typeof eventInputSchema>;

export const eventChangesSchema = eventInputSchema.partial();
export type EventChanges = z.output<typeof eventChangesSchema>;

export interface MultiSportEvent extends EventInput {
  id: string;
  status: Status;
  zone: VenueZone;
  sportIds: string[];
  sports: Competition[];
}

export interface SearchResults {
  competitions: Competition[];
  events: MultiSportEvent[];
}
