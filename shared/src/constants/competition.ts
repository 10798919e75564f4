export const SECTIONS = [
  'manifest',
  'results',
  'teams',
  'documents',
  'photos',
  'notices',
  'schedule',
  'weather',
  'channels',
] as const;
export type Section = (typeof SECTIONS)[number];

export const COMPETITION_KINDS = ['military', 'civilian'] as const;
export type CompetitionKind = (typeof COMPETITION_KINDS)[number];

/** Selects a competition's icon and color. */
export const SPORTS = [
  'parachuting',
  'orienteering',
  'shooting',
  'running',
  'swimming',
  'cycling',
  'sailing',
  'pentathlon',
  'football',
  'other',
] as const;
export type Sport = (typeof SPORTS)[number];

export const ROLES = ['organiser', 'volunteer'] as const;
export type Role = (typeof ROLES)[number];

export const MAX_EVENT_SPORT_COUNT = 100;
