import { DAY_MS } from '@loadcall/shared/constants/durations';
import type { TimeRange } from '@loadcall/shared/time/status';
import { ApiError } from '../errors';

const MAX_DAY_COUNT = 3660;

export function assertValidTimeRange({ startsAt, endsAt }: TimeRange): void {
  const durationMs = Date.parse(endsAt) - Date.parse(startsAt);
  if (durationMs <= 0) {
    throw new ApiError('end_before_start', `endsAt (${endsAt}) must be after startsAt (${startsAt})`);
  }
  if (durationMs > MAX_DAY_COUNT * DAY_MS) {
    throw new ApiError(
      'invalid_input',
      `endsAt (${endsAt}) must be within ${MAX_DAY_COUNT} days of startsAt`,
    );
  }
}
