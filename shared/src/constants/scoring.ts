export const PRESETS = [
  'accuracy',
  'team-accuracy',
  'style',
  'formation',
  'artistic',
  'speed',
  'wingsuit',
  'points',
  'time',
  'placing',
  'overall',
] as const;
export type Preset = (typeof PRESETS)[number];

export const TIE_BREAKS = ['jump-off', 'best-round', 'best-rounds', 'last-rounds'] as const;
export type TieBreak = (typeof TIE_BREAKS)[number];

export const WINGSUIT_TASKS = ['time', 'distance', 'speed'] as const;
export type WingsuitTask = (typeof WINGSUIT_TASKS)[number];

/** Rejump granted, did not start, did not finish, cut. */
export const MARKS = ['RJ', 'DNS', 'DNF', 'CUT'] as const;
export type Mark = (typeof MARKS)[number];

export const DISQUALIFIED_MARK = 'DSQ';

export const DISCIPLINE_STATES = ['provisional', 'protest', 'official'] as const;
export type DisciplineState = (typeof DISCIPLINE_STATES)[number];

export const MEDAL_RANK_COUNT = 3;
export const MAX_ROUND_COUNT = 30;
export const MAX_JUMP_OFF_COUNT = 10;
export const MAX_DECIMAL_COUNT = 3;
export const MAX_CUT_COUNT = 5;
export const MAX_ENTRANT_COUNT = 20_000;
export const MAX_DISCIPLINE_COUNT = 100;
export const MAX_REASON_LENGTH = 300;
export const MAX_CELL_TEXT_LENGTH = 20;
/** In a discipline's smallest unit. */
export const MAX_STORED_SCORE = 999_999_999;
