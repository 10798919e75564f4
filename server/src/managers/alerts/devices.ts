import type { Device } from '@loadcall/shared/models/push';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../services/rateLimiter';

// High enough for all phones of a championship behind one network address.
const REGISTRATION_RATE_LIMIT: RateLimit = {
  name: 'device-registrations',
  maxCount: 5000,
  windowSeconds: 3600,
};
const RETENTION_DAY_COUNT = 90;

export async function registerDevice(
  context: ServerContext,
  { deviceId, pushToken, locale }: Device,
  networkAddress: string,
): Promise<void> {
  await context.rateLimiter.consumeQuota(REGISTRATION_RATE_LIMIT, networkAddress);
  await context.database.query(
    `WITH expired AS (
       DELETE FROM devices WHERE registered_at < $4::timestamptz - make_interval(days => $5) AND device_id <> $1
     )
     INSERT INTO devices (device_id, push_token, locale, registered_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (device_id) DO UPDATE SET (push_token, locale, registered_at) = ($2, $3, $4)`,
    [deviceId, pushToken, locale, context.clock.now(), RETENTION_DAY_COUNT],
  );
}
