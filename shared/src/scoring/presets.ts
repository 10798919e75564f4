import { WINGSUIT_TASKS, type Preset } from '../constants/scoring';
import type { ScoringRules, ScoringSettings } from '../models/discipline';

export type ScoreUnit = 'cm' | 'seconds' | 'points' | 'kmh' | 'percent' | 'time' | 'places';

interface PresetDefinition {
  unit: ScoreUnit;
  winner: 'lowest' | 'highest';
  settings: Partial<ScoringSettings>;
}

const BASE_SETTINGS: ScoringSettings = {
  entrantKind: 'athlete',
  rounds: 1,
  maxScore: null,
  decimals: 0,
  cuts: [],
  tieBreaks: [],
  breaksAllTies: false,
  hasCombinedMedals: false,
  teamSize: 5,
  countedMembers: 4,
  taskOrder: [...WINGSUIT_TASKS],
};

const PRESET_DEFINITIONS: Record<Preset, PresetDefinition> = {
  accuracy: {
    unit: 'cm',
    winner: 'lowest',
    settings: { rounds: 8, maxScore: 16, tieBreaks: ['jump-off', 'best-rounds'] },
  },
  'team-accuracy': {
    unit: 'cm',
    winner: 'lowest',
    settings: { entrantKind: 'team', rounds: 8, tieBreaks: ['jump-off', 'best-rounds'] },
  },
  style: {
    unit: 'seconds',
    winner: 'lowest',
    settings: { rounds: 5, maxScore: 16, decimals: 2, tieBreaks: ['jump-off', 'best-round'] },
  },
  formation: {
    unit: 'points',
    winner: 'highest',
    settings: { entrantKind: 'team', rounds: 10, tieBreaks: ['jump-off', 'best-round', 'last-rounds'] },
  },
  artistic: {
    unit: 'points',
    winner: 'highest',
    settings: { entrantKind: 'team', rounds: 7, maxScore: 10, decimals: 1, tieBreaks: ['jump-off'] },
  },
  speed: {
    unit: 'kmh',
    winner: 'highest',
    settings: { rounds: 8, decimals: 2, tieBreaks: ['jump-off', 'best-round'] },
  },
  wingsuit: { unit: 'percent', winner: 'highest', settings: { rounds: 3, decimals: 1 } },
  points: {
    unit: 'points',
    winner: 'highest',
    settings: { rounds: 6, decimals: 2, tieBreaks: ['last-rounds'] },
  },
  time: { unit: 'time', winner: 'lowest', settings: { decimals: 2 } },
  placing: { unit: 'places', winner: 'lowest', settings: {} },
  overall: { unit: 'places', winner: 'lowest', settings: {} },
};

type PresetHolder = Pick<ScoringRules, 'preset'>;

export function getPresetRules(preset: Preset): ScoringRules {
  return { preset, ...BASE_SETTINGS, ...PRESET_DEFINITIONS[preset].settings };
}

export function getScoreUnit({ preset }: PresetHolder): ScoreUnit {
  return PRESET_DEFINITIONS[preset].unit;
}

export function isLowestBest({ preset }: PresetHolder): boolean {
  return PRESET_DEFINITIONS[preset].winner === 'lowest';
}

/** A derived discipline takes its round scores from other disciplines. */
export function isDerived({ preset }: PresetHolder): boolean {
  return preset === 'team-accuracy' || preset === 'overall';
}

export function showsAverage({ preset }: PresetHolder): boolean {
  return preset === 'formation' || preset === 'speed';
}
