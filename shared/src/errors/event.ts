export const EVENT_ERROR_STATUSES = {} as const;
