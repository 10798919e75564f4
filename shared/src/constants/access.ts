/** The pass category of an athlete without classes. The app shows its translation. */
export const DEFAULT_PASS_CATEGORY = 'Athlete';

export const MAX_PASS_COUNT = 50;
