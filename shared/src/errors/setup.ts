export const SETUP_ERROR_STATUSES = {} as const;
