export const ACCESS_ERROR_STATUSES = {} as const;
