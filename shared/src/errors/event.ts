export const EVENT_ERROR_STATUSES = { too_many_activities: 400 } as const;
