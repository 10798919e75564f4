export const MAX_ATHLETE_COUNT = 20_000;
export const MAX_TEAM_COUNT = 20_000;
export const MAX_TEAM_SIZE = 60;
export const MAX_NAME_LENGTH = 120;
export const MAX_BIB_LENGTH = 12;
export const MAX_CLASS_LENGTH = 40;
export const MAX_CLASS_COUNT = 8;
export const MAX_SUBSTITUTION_ROUND = 99;

/** The classes that the app translates. Any other class is shown as it was typed. */
export const STANDARD_CLASSES = ['men', 'women', 'junior'] as const;
export type StandardClass = (typeof STANDARD_CLASSES)[number];

/** The stored name of an anonymised athlete. */
export const ANONYMISED_NAME = 'Anonymous';

/** What a column of an entry sheet can hold. */
export const ENTRY_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'bib',
  'delegation',
  'gender',
  'class',
  'team',
  'category',
  'sport',
] as const;
export type EntryField = (typeof ENTRY_FIELDS)[number];
