import type { ServerContext } from '../context';
import type { ChangeListener } from '../database/changeFeed';
import { RIGHTS_TAG } from '../database/readCache';
import { listRoomNames, type SocketServer } from './socketServer';
import { reauthorizeSubscriptions, suspendSubscriptions } from './subscriptions';

// The PostgreSQL adapter reconnects up to 3 s after the database is back, and misses events until then.
const ADAPTER_RECOVERY_MS = 3500;

/** Applies committed changes and database outages to this server's cache and sockets. */
export function createChangeListener(context: ServerContext, io: SocketServer): ChangeListener {
  let isDatabaseAvailable: boolean | null = null;

  function announceAvailability(): void {
    io.local.emit('availability', { isAvailable: isDatabaseAvailable === true });
  }

  async function recoverFromOutage(): Promise<void> {
    await reauthorizeSubscriptions(context, io);
    announceAvailability();
    setTimeout(announceAvailability, ADAPTER_RECOVERY_MS).unref();
  }

  return {
    async handleChanges(changes) {
      for (const { tag } of changes) context.cache.invalidateTag(tag);
      for (const { tag, isAnnounced } of changes) {
        if (isAnnounced) io.local.to(listRoomNames(tag)).emit('changed', { topic: tag });
      }
      if (changes.some(({ tag }) => tag === RIGHTS_TAG)) await reauthorizeSubscriptions(context, io);
    },

    handleAvailability(isAvailable) {
      const wasAvailable = isDatabaseAvailable;
      if (isAvailable === wasAvailable) return;
      isDatabaseAvailable = isAvailable;
      context.cache.setAvailability(isAvailable);
      if (!isAvailable) {
        context.logger.warn('Database connection lost');
        suspendSubscriptions(io);
        announceAvailability();
      } else if (wasAvailable === false) {
        context.logger.info('Database connection restored');
        void recoverFromOutage();
      }
    },
  };
}
