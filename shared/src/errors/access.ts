export const ACCESS_ERROR_STATUSES = {
  invalid_code: 403,
  unknown_account: 404,
  last_organiser: 409,
  too_many_codes: 409,
  too_many_staff: 409,
  device_locked: 429,
} as const;
