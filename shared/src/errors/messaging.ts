export const MESSAGING_ERROR_STATUSES = {
  notice_not_priority: 400,
  notice_amended: 409,
  channel_name_taken: 409,
  too_many_notices: 409,
  too_many_channels: 409,
} as const;
