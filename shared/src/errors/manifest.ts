export const MANIFEST_ERROR_STATUSES = {
  aircraft_exists: 409,
  aircraft_full: 409,
  aircraft_in_use: 409,
  athlete_on_other_load: 409,
  manifest_changed: 409,
  team_exceeds_capacity: 409,
} as const;
