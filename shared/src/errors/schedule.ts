export const SCHEDULE_ERROR_STATUSES = { too_many_activities: 409 } as const;
