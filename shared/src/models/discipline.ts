import { z } from 'zod';
import {
  DISCIPLINE_STATES,
  MAX_CELL_TEXT_LENGTH,
  MAX_CUT_COUNT,
  MAX_DECIMAL_COUNT,
  MAX_ENTRANT_COUNT,
  MAX_REASON_LENGTH,
  MAX_ROUND_COUNT,
  PRESETS,
  TIE_BREAKS,
  WINGSUIT_TASKS,
  type DisciplineState,
  type Preset,
} from '../constants/scoring';
import { hasDistinctItems, idSchema, nameSchema } from './fields';

const MAX_TEAM_SIZE = 20;
const MAX_SOURCE_COUNT = 10;
const MAX_SCORES_PER_REQUEST = 500;
const MAX_TIED_ENTRANT_COUNT = 100;

const roundCountSchema = z.int().min(1).max(MAX_ROUND_COUNT);
const memberCountSchema = z.int().min(1).max(MAX_TEAM_SIZE);
const idListSchema = z.array(idSchema).refine(hasDistinctItems, 'Ids must be distinct');
const reasonSchema = z.string().trim().min(1).max(MAX_REASON_LENGTH);

export const scoringSettingsSchema = z.object({
  entrantKind: z.enum(['athlete', 'team']),
  /** In wingsuit, the number of rounds of each task. */
  rounds: roundCountSchema,
  /** In the unit shown, such as 16 for 16.00 s. */
  maxScore: z.number().positive().max(999_999).nullable(),
  decimals: z.int().min(0).max(MAX_DECIMAL_COUNT),
  cuts: z
    .array(z.object({ afterRound: z.int().min(1), keep: z.int().min(1).max(MAX_ENTRANT_COUNT) }))
    .max(MAX_CUT_COUNT),
  tieBreaks: z.array(z.enum(TIE_BREAKS)).refine(hasDistinctItems, 'Tie-breaks must be distinct'),
  breaksAllTies: z.boolean(),
  /** Adds a podium for all entrants where classes such as men and women already divide them. */
  hasCombinedMedals: z.boolean(),
  teamSize: memberCountSchema,
  countedMembers: memberCountSchema,
  taskOrder: z.array(z.enum(WINGSUIT_TASKS)).min(1).refine(hasDistinctItems, 'Tasks must be distinct'),
});
export type ScoringSettings = z.output<typeof scoringSettingsSchema>;

export interface ScoringRules extends ScoringSettings {
  preset: Preset;
}

export const disciplineChangesSchema = scoringSettingsSchema
  .extend({ name: nameSchema, sourceIds: idListSchema.max(MAX_SOURCE_COUNT) })
  .partial();
export type DisciplineChanges = z.output<typeof disciplineChangesSchema>;

/** Athlete or team ids, in jump order. */
export const entrantListSchema = z.object({ entrantIds: idListSchema.max(MAX_ENTRANT_COUNT) });

export const disciplineInputSchema = disciplineChangesSchema.extend({
  name: nameSchema,
  preset: z.enum(PRESETS),
  entrantIds: entrantListSchema.shape.entrantIds.optional(),
});
export type DisciplineInput = z.output<typeof disciplineInputSchema>;

export const stateChangeSchema = z.object({
  state: z.enum(DISCIPLINE_STATES),
  reason: reasonSchema.optional(),
});
export type StateChange = z.output<typeof stateChangeSchema>;

export const disqualificationSchema = z.object({ disqualified: z.boolean(), reason: reasonSchema });
export type Disqualification = z.output<typeof disqualificationSchema>;

export const juryDecisionInputSchema = z.object({
  entrantIds: idListSchema.min(2).max(MAX_TIED_ENTRANT_COUNT),
  class: nameSchema.nullable().default(null),
  reason: reasonSchema,
});
export type JuryDecisionInput = z.output<typeof juryDecisionInputSchema>;

/** A cell as a judge writes it: `6.56`, `"6,56"`, `"RJ"`, or null for a blank. */
const cellTextSchema = z
  .union([z.string().max(MAX_CELL_TEXT_LENGTH), z.number(), z.null()])
  .transform((value) => String(value ?? ''));

const scoreInputSchema = z.object({
  entrantId: idSchema,
  round: z.int().min(1),
  isJumpOff: z.boolean().default(false),
  value: cellTextSchema,
  /** What the sender believes the cell holds. Any other stored value is a conflict. */
  previousValue: cellTextSchema.default(''),
  reason: reasonSchema.optional(),
});
export type ScoreInput = z.output<typeof scoreInputSchema>;

export const scoreListSchema = z.object({
  scores: z.array(scoreInputSchema).min(1).max(MAX_SCORES_PER_REQUEST),
});

/** Settles one tie, for as long as the standings stop after round `afterRound`. */
export interface JuryDecision {
  id: string;
  /** Best first. */
  entrantIds: string[];
  afterRound: number;
  /** Empty where names are masked. */
  reason: string;
}

export interface Discipline extends ScoringRules {
  id: string;
  competitionId: string;
  name: string;
  /** The disciplines that a team accuracy or overall discipline is derived from. */
  sourceIds: string[];
  state: DisciplineState;
}
