export const RESULTS_ERROR_STATUSES = {} as const;
