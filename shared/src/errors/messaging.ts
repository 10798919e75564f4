export const MESSAGING_ERROR_STATUSES = {} as const;
