import { MINUTE_MS, SECOND_MS } from '@loadcall/shared/constants/durations';
import type { Queryable, Transaction } from '../../database/database';
import { ApiError } from '../../errors';

// Not a RateLimit: its fixed windows would allow nine failures across the boundary of two windows.
const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_MS = 10 * MINUTE_MS;
const LOCKOUT_DURATION_MS = 10 * MINUTE_MS;

/** The end of the device's lockout, or null when it is not locked at `now`. */
async function findLockoutEnd(database: Queryable, deviceId: string, now: Date): Promise<Date | null> {
  const failures = await database.query<{ failedAt: string }>(
    'SELECT failed_at AS "failedAt" FROM unlock_failures WHERE device_id = $1 ORDER BY failed_at DESC LIMIT $2',
    [deviceId, MAX_FAILURE_COUNT],
  );
  const failureTimesMs = failures.map(({ failedAt }) => Date.parse(failedAt));
  const newestMs = failureTimesMs[0];
  const oldestMs = failureTimesMs[MAX_FAILURE_COUNT - 1];
  if (!newestMs || !oldestMs || newestMs - oldestMs >= FAILURE_WINDOW_MS) return null;
  const lockoutEnd = new Date(newestMs + LOCKOUT_DURATION_MS);
  return lockoutEnd > now ? lockoutEnd : null;
}

/** Also serializes the device's attempts until `transaction` ends, so that parallel guesses count one by one. */
export async function assertDeviceNotLocked(
  transaction: Transaction,
  deviceId: string,
  now: Date,
): Promise<void> {
  await transaction.acquireLock(`unlock:${deviceId}`);
  const lockoutEnd = await findLockoutEnd(transaction, deviceId, now);
  if (!lockoutEnd) return;
  throw new ApiError('device_locked', `deviceId is locked after ${MAX_FAILURE_COUNT} wrong codes`, {
    lockedUntil: lockoutEnd.toISOString(),
    retryAfterSeconds: Math.ceil((lockoutEnd.getTime() - now.getTime()) / SECOND_MS),
  });
}

/** Returns the end of the lockout if this failure starts one. */
export async function recordUnlockFailure(
  transaction: Transaction,
  deviceId: string,
  now: Date,
): Promise<Date | null> {
  await transaction.query('INSERT INTO unlock_failures (device_id, failed_at) VALUES ($1, $2)', [
    deviceId,
    now,
  ]);
  return findLockoutEnd(transaction, deviceId, now);
}

export async function deleteExpiredUnlockFailures(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM unlock_failures WHERE failed_at < $1', [
    new Date(now.getTime() - FAILURE_WINDOW_MS - LOCKOUT_DURATION_MS),
  ]);
}
