import { z } from 'zod';
import { COMPETITION_KINDS, SECTIONS, SPORTS } from '../constants/competition';
import type { Status } from '../time/status';
import type { VenueZone } from '../time/venueTime';
import { idSchema, instantSchema, nameSchema, timeZoneSchema } from './fields';

const competitionFieldsSchema = z.object({
  name: nameSchema,
  discipline: z.string().trim().max(120),
  sport: z.enum(SPORTS),
  kind: z.enum(COMPETITION_KINDS),
  venueName: nameSchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  timeZone: timeZoneSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  eventId: idSchema.nullable(),
  reservedSections: z.array(z.enum(SECTIONS)).max(SECTIONS.length),
  listed: z.boolean(),
});
const { sport, eventId, reservedSections, listed } = competitionFieldsSchema.shape;

export const competitionInputSchema = competitionFieldsSchema.extend({
  sport: sport.default('parachuting'),
  eventId: eventId.default(null),
  reservedSections: reservedSections.default([]),
  listed: listed.default(true),
});
export type CompetitionInput = z.output<typeof competitionInputSchema>;

export const competitionChangesSchema = competitionFieldsSchema.partial();
export type CompetitionChanges = z.output<typeof competitionChangesSchema>;

export interface Competition extends CompetitionInput {
  id: string;
  /** The status when the server answered. Screens derive the current one with `getStatus`. */
  status: Status;
  eventName: string | null;
  hasAircraft: boolean;
  zone: VenueZone;
}
