import { ACCESS_ERROR_STATUSES } from './access';
import { MANIFEST_ERROR_STATUSES } from './manifest';
import { MEDIA_ERROR_STATUSES } from './media';
import { MESSAGING_ERROR_STATUSES } from './messaging';
import { RESULTS_ERROR_STATUSES } from './results';
import { ROSTER_ERROR_STATUSES } from './roster';
import { SCHEDULE_ERROR_STATUSES } from './schedule';

/** Every error code of the API with its HTTP status. The app translates a code as `errors.<code>`. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  end_before_start: 400,
  name_mismatch: 400,
  unauthenticated: 401,
  invalid_sign_in_code: 403,
  forbidden: 403,
  reserved: 403,
  not_found: 404,
  conflict: 409,
  closed: 410,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  ...ACCESS_ERROR_STATUSES,
  ...MANIFEST_ERROR_STATUSES,
  ...MEDIA_ERROR_STATUSES,
  ...MESSAGING_ERROR_STATUSES,
  ...RESULTS_ERROR_STATUSES,
  ...ROSTER_ERROR_STATUSES,
  ...SCHEDULE_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Values for the placeholders of the translated message, or data such as the current version. */
export type ErrorDetails = Record<string, unknown>;

export interface ErrorBody {
  error: { code: ErrorCode; message: string; details?: ErrorDetails };
}
