import { z } from 'zod';
import {
  MAX_BIB_LENGTH,
  MAX_CLASS_COUNT,
  MAX_CLASS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SUBSTITUTION_ROUND,
  MAX_TEAM_SIZE,
} from '../constants/roster';
import { parseBib } from '../roster/rosterKeys';
import { hasDistinctItems, idSchema, nameSchema } from './fields';

const bibSchema = z
  .union([z.string().trim().max(MAX_BIB_LENGTH), z.int32().nonnegative(), z.null()])
  .transform((bib) => parseBib(String(bib ?? '')));

const delegationSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH)
  .nullable()
  .transform((delegation) => delegation || null);

const classesSchema = z
  .array(z.string().trim().toLowerCase().min(1).max(MAX_CLASS_LENGTH))
  .max(MAX_CLASS_COUNT)
  .transform((classes) => [...new Set(classes)]);

export const athleteInputSchema = z.object({
  name: nameSchema,
  bib: bibSchema.default(null),
  delegation: delegationSchema.default(null),
  classes: classesSchema.default([]),
});
export type AthleteInput = z.output<typeof athleteInputSchema>;

export const athleteEntrySchema = z.object({ athleteId: idSchema.optional() });

export const athleteChangesSchema = z
  .object({
    name: nameSchema,
    bib: bibSchema,
    delegation: delegationSchema,
    classes: classesSchema,
    withdrawn: z.boolean(),
  })
  .partial();
export type AthleteChanges = z.output<typeof athleteChangesSchema>;

const categorySchema = z.string().trim().max(MAX_NAME_LENGTH);

const memberIdsSchema = z
  .array(idSchema)
  .max(MAX_TEAM_SIZE)
  .refine(hasDistinctItems, 'An athlete is listed twice');

export const teamInputSchema = z.object({
  name: nameSchema,
  category: categorySchema.default(''),
  delegation: delegationSchema.default(null),
  athleteIds: memberIdsSchema.default([]),
});
export type TeamInput = z.output<typeof teamInputSchema>;

export const teamChangesSchema = z
  .object({
    name: nameSchema,
    category: categorySchema,
    delegation: delegationSchema,
    athleteIds: memberIdsSchema,
    withdrawn: z.boolean(),
  })
  .partial();
export type TeamChanges = z.output<typeof teamChangesSchema>;

export const substitutionSchema = z.object({
  athleteId: idSchema,
  substituteId: idSchema,
  fromRound: z.int().min(2).max(MAX_SUBSTITUTION_ROUND),
});
export type Substitution = z.output<typeof substitutionSchema>;

export interface Athlete {
  id: string;
  name: string;
  bib: string | null;
  delegation: string | null;
  classes: string[];
  anonymised: boolean;
  /** Withdrawn from the competition that was asked for. */
  withdrawn: boolean;
}

export interface TeamMember extends Athlete {
  position: number;
  firstRound: number;
  /** Set once a substitute has taken over. */
  lastRound: number | null;
}

export interface Team {
  id: string;
  competitionId: string;
  name: string;
  category: string;
  delegation: string | null;
  withdrawn: boolean;
  /** The names of the current members. */
  members: string[];
  athletes: TeamMember[];
}

/** How the event's other sports bear on what one organiser may do in a competition. */
export interface EventAthletes {
  /** Athletes of other sports that the organiser may enter in this one. */
  candidates: Omit<Athlete, 'withdrawn'>[];
  /** Athletes of this sport who are also in one that the organiser does not organise. */
  readOnlyAthleteIds: string[];
}
