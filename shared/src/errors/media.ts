export const MEDIA_ERROR_STATUSES = {
  unsupported_document: 400,
  unsupported_photo: 400,
  media_limit_reached: 409,
  file_too_large: 413,
  too_many_pixels: 413,
  storage_failed: 507,
} as const;
