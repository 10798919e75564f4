export const MANIFEST_ERROR_STATUSES = {} as const;
