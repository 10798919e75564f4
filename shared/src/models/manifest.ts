import { z } from 'zod';
import {
  HOLD_REASONS,
  LOAD_STATUSES,
  MAX_AIRCRAFT_COUNT,
  MAX_CANCEL_REASON_LENGTH,
  MAX_INTERVAL_MINUTES,
  MAX_LOAD_COUNT,
  MAX_SHIFT_MINUTES,
  MAX_SLOT_COUNT,
  type HoldReason,
  type LoadStatus,
} from '../constants/manifest';
import { clientIdSchema, hasDistinctItems, idSchema, instantSchema, nameSchema } from './fields';
import type { RoundAddress } from './results';

export interface Aircraft {
  id: string;
  name: string;
  /** Null for an aircraft that a load added by name. */
  capacity: number | null;
}

/** Fields without a value are absent, which keeps a long manifest small. */
export interface Slot {
  jumperName: string;
  position: number;
  /** Absent for a guest. */
  athleteId?: string;
  bib?: string;
  teamId?: string;
  teamName?: string;
  disciplineId?: string;
  disciplineName?: string;
  round?: number;
  /** Whether `round` is the number of a jump-off. */
  isJumpOff?: boolean;
}

export interface Load {
  id: string;
  competitionId: string;
  /** Never changes, because jumpers listen for it. */
  number: number;
  /** Orders loads that have the same call time. */
  sequence: number;
  aircraft: string;
  callTime: string;
  previousCallTime: string | null;
  status: LoadStatus;
  cancelReason: string | null;
  slots: Slot[];
  updatedAt: string;
  version: number;
}

export interface Hold {
  reason: HoldReason;
  startedAt: string;
  reviewAt: string | null;
}

export interface ManifestVersion {
  revision: number;
  /** When the manifest desk last edited the manifest or checked in. */
  updatedAt: string;
}

export interface Manifest extends ManifestVersion {
  hold: Hold | null;
  /** In order of `number`. */
  loads: Load[];
}

/** A team or a single athlete that still has to jump a round, and boards one load together. */
export interface JumpGroup {
  id: string;
  name: string;
  isRejump: boolean;
  slots: Slot[];
}

export interface PendingRound extends RoundAddress {
  disciplineId: string;
  disciplineName: string;
  /** Whether anyone has a result or a slot in this round. */
  hasStarted: boolean;
  /** In jump order. */
  groups: JumpGroup[];
}

const versionSchema = z.int32().min(0);
const roundSchema = z.int().min(1).max(999);

export const capacitySchema = z.int().min(1).max(MAX_SLOT_COUNT);
export const aircraftInputSchema = z.object({
  name: nameSchema,
  capacity: capacitySchema.nullable().default(null),
});
export type AircraftInput = z.output<typeof aircraftInputSchema>;

const slotInputSchema = z
  .object({
    jumperName: nameSchema.optional(),
    position: z.int().min(0).max(9999),
    athleteId: idSchema.nullish(),
    teamId: idSchema.nullish(),
    disciplineId: idSchema.nullish(),
    round: roundSchema.nullish(),
    isJumpOff: z.boolean().nullish(),
  })
  .refine((slot) => slot.athleteId ?? slot.jumperName, 'A slot needs jumperName or athleteId');
export type SlotInput = z.output<typeof slotInputSchema>;

const slotsSchema = z
  .array(slotInputSchema)
  .max(MAX_SLOT_COUNT)
  .refine(
    (slots) => hasDistinctItems(slots.flatMap((slot) => slot.athleteId ?? [])),
    'An athleteId is repeated',
  );

export const loadInputSchema = z.object({
  aircraft: nameSchema,
  callTime: instantSchema,
  slots: slotsSchema.default([]),
  clientId: clientIdSchema.optional(),
});
export type LoadInput = z.output<typeof loadInputSchema>;

export const loadChangesSchema = z.object({
  version: versionSchema,
  aircraft: nameSchema.optional(),
  callTime: instantSchema.optional(),
  status: z.enum(LOAD_STATUSES).optional(),
  cancelReason: z.string().trim().max(MAX_CANCEL_REASON_LENGTH).nullish(),
  slots: slotsSchema.optional(),
});
export type LoadChanges = z.output<typeof loadChangesSchema>;

const loadReferenceSchema = z.object({ id: idSchema, version: versionSchema });
export type LoadReference = z.output<typeof loadReferenceSchema>;

export const loadOrderSchema = z.object({
  loads: z
    .array(loadReferenceSchema)
    .min(2)
    .max(MAX_LOAD_COUNT)
    .refine((loads) => hasDistinctItems(loads.map(({ id }) => id)), 'A load id is repeated'),
});

export const slotMoveSchema = z
  .object({
    source: loadReferenceSchema,
    target: loadReferenceSchema,
    /** Indexes into the source load's `slots`. */
    slotIndexes: z.array(z.int().min(0)).min(1).max(MAX_SLOT_COUNT),
  })
  .refine(({ source, target }) => source.id !== target.id, 'source and target must differ');
export type SlotMove = z.output<typeof slotMoveSchema>;

export const holdInputSchema = z.object({
  reason: z.enum(HOLD_REASONS),
  reviewAt: instantSchema.nullable().default(null),
});
export type HoldInput = z.output<typeof holdInputSchema>;

export const resumeInputSchema = z.object({
  shiftMinutes: z.int().min(0).max(MAX_SHIFT_MINUTES).default(0),
  /** The revision that was previewed. */
  revision: versionSchema.optional(),
});
export type ResumeInput = z.output<typeof resumeInputSchema>;

export const roundPlanSchema = z.object({
  disciplineId: idSchema,
  round: roundSchema,
  isJumpOff: z.boolean().default(false),
  /** The aircraft take turns in this order. */
  aircraftIds: z.array(idSchema).min(1).max(MAX_AIRCRAFT_COUNT),
  firstCallTime: instantSchema,
  intervalMinutes: z.int().min(1).max(MAX_INTERVAL_MINUTES),
});
export type RoundPlan = z.output<typeof roundPlanSchema>;
