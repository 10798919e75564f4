import { SECOND_MS } from './durations';

/** The statuses that a load passes through, in order. */
export const LOAD_STAGES = ['planned', 'boarding', 'airborne', 'landed'] as const;
export const LOAD_STATUSES = [...LOAD_STAGES, 'cancelled'] as const;
export type LoadStatus = (typeof LOAD_STATUSES)[number];

export const HOLD_REASONS = ['wind', 'cloud', 'airspace', 'other'] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

export const CHECK_IN_INTERVAL_MS = 30 * SECOND_MS;
export const STALE_AFTER_MS = 120 * SECOND_MS;
export const STALE_POLL_INTERVAL_MS = 30 * SECOND_MS;

export const MAX_AIRCRAFT_COUNT = 100;
export const MAX_LOAD_COUNT = 2000;
export const MAX_SLOT_COUNT = 200;
export const MAX_CANCEL_REASON_LENGTH = 200;
export const MAX_INTERVAL_MINUTES = 240;
export const MAX_SHIFT_MINUTES = 14 * 24 * 60;
