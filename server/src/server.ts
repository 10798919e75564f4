import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import type { ServerContext, ServerServices } from './context';
import { createAdapterPool, endAdapterPool } from './database/adapterPool';
import { ChangeFeed } from './database/changeFeed';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import { ReadCache } from './database/readCache';
import { StartupError } from './errors';
import { createHttpApp } from './http/app';
import { createChangeListener } from './realtime/changeListener';
import { acceptConnections } from './realtime/connections';
import { createSocketServer, listRoomNames, type SocketServer } from './realtime/socketServer';
import { createRateLimiter } from './services/rateLimiter';
import type { Settings } from './settings';

const QUERY_CONNECTION_COUNT = 10;
const CONNECTION_BACKLOG = 4096;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  context: ServerContext;
  httpServer: http.Server;
  io: SocketServer;
  /** Stops accepting connections, lets requests in progress finish, and releases the database. */
  stop: () => Promise<void>;
}

/** Migrates the database, then serves the API, Socket.IO and, when given, `webApp`. */
export async function startServer(
  settings: Settings,
  services: ServerServices,
  webApp: RequestHandler | null,
): Promise<RunningServer> {
  await migrateDatabase(settings.databaseUrl);
  const pool = createPool(settings.databaseUrl, QUERY_CONNECTION_COUNT, services.logger);
  const adapterPool = await createAdapterPool(settings.databaseUrl, services.logger);
  const changeFeed = new ChangeFeed(settings.databaseUrl);
  const io = createSocketServer(adapterPool, services.logger);
  const context: ServerContext = {
    ...services,
    settings,
    database: createDatabase(pool, changeFeed),
    cache: new ReadCache(),
    rateLimiter: createRateLimiter(pool),
    selectSubscribers: (topic, audiences) => io.to(listRoomNames(topic, audiences)),
  };
  await changeFeed.start(createChangeListener(context, io));
  acceptConnections(context, io);

  const httpServer = http.createServer(createHttpApp(context, webApp));
  io.attach(httpServer);
  httpServer.listen({ port: settings.port, backlog: CONNECTION_BACKLOG });
  await once(httpServer, 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on PORT ${settings.port}: ${error.message}`);
  });

  async function stop(): Promise<void> {
    const idleSweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
    const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await io.close();
    clearInterval(idleSweep);
    clearTimeout(deadline);
    await Promise.all([changeFeed.stop(), pool.end(), endAdapterPool(adapterPool)]);
  }

  return { port: (httpServer.address() as AddressInfo).port, context, httpServer, io, stop };
}
