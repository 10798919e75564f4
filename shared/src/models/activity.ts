import { z } from 'zod';
import { ACTIVITY_TYPES, MAX_ACTIVITY_TEXT_LENGTH, MAX_DELAY_MINUTES } from '../constants/activity';
import { clientIdSchema, instantSchema } from './fields';

const textSchema = z.string().trim().max(MAX_ACTIVITY_TEXT_LENGTH);
const versionSchema = z.int32().positive();

export const activityFieldsSchema = z.object({
  type: z.enum(ACTIVITY_TYPES),
  title: textSchema.min(1),
  startsAt: instantSchema,
  endsAt: instantSchema,
  location: textSchema,
  provisional: z.boolean(),
});
export type ActivityFields = z.output<typeof activityFieldsSchema>;

export const activityInputSchema = activityFieldsSchema.extend({
  location: textSchema.default(''),
  provisional: z.boolean().default(false),
  clientId: clientIdSchema.optional(),
});
export type ActivityInput = z.output<typeof activityInputSchema>;

export const activityChangesSchema = activityFieldsSchema
  .extend({ cancelled: z.boolean(), version: versionSchema })
  .partial();
export type ActivityChanges = z.output<typeof activityChangesSchema>;

/** `version` is required, so that a repeated request cannot delay the day twice. */
export const activityDelaySchema = z.object({
  version: versionSchema,
  minutes: z.int().min(1).max(MAX_DELAY_MINUTES),
});
export type ActivityDelay = z.output<typeof activityDelaySchema>;

export interface Activity extends ActivityFields {
  id: string;
  /** Null for an activity of the whole event. */
  competitionId: string | null;
  /** Equal to `competitionId`, because a sport of an event is a competition. */
  sportId: string | null;
  cancelled: boolean;
  /** The start that was first published. Null unless it differs from `startsAt`. */
  originalStartsAt: string | null;
  version: number;
}
