export const ACTIVITY_TYPES = [
  'briefing',
  'jump',
  'competition',
  'training',
  'ceremony',
  'meal',
  'transport',
  'other',
] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const MAX_ACTIVITY_TEXT_LENGTH = 120;
export const MAX_DELAY_MINUTES = 720;
