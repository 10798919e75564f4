import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { Writable } from 'node:stream';
import dotenv from 'dotenv';
import type { RequestHandler } from 'express';
import { io, type Socket } from 'socket.io-client';
import winston from 'winston';
import { ApiClient } from '../dev/apiClient';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../dev/databases';
import type { ServerServices } from '../server/src/context';
import { startServer } from '../server/src/server';
import type { MailMessage } from '../server/src/services/mail';
import { parseSettings, type Settings } from '../server/src/settings';

dotenv.config({ quiet: true });

/** Creates an empty database with a unique name, and returns its address. */
export async function createTestDatabase() {
  const databaseUrl = replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `loadcall_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** A clock that runs in real time and can be moved. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs: number) {
      offsetMs += durationMs;
    },
    setTime(instant: string) {
      offsetMs = Date.parse(instant) - Date.now();
    },
  };
}

/** Records every log line, and prints errors so that a failing test shows their cause. */
function createRecordingLogger(logLines: string[]) {
  const stream = new Writable({
    write(line, _encoding, done) {
      logLines.push(String(line));
      done();
    },
  });
  return winston.createLogger({
    transports: [
      new winston.transports.Stream({ stream }),
      new winston.transports.Console({ level: 'error' }),
    ],
  });
}

export interface TestServerOptions {
  /** A `databaseUrl` given here is kept when the server stops. Otherwise the database is a throwaway one. */
  settings?: Partial<Settings>;
  services?: Partial<ServerServices>;
  webApp?: RequestHandler;
}

/** Starts the real server in this process on a free loopback port. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseUrl = options.settings?.databaseUrl ?? (await createTestDatabase());
  const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'loadcall-media-'));
  const clock = createTestClock();
  const sentMails: MailMessage[] = [];
  const logLines: string[] = [];
  const sockets: Socket[] = [];
  const server = await startServer(
    {
      ...parseSettings({ DATABASE_URL: databaseUrl, PORT: '0', MEDIA_DIR: mediaDirectory }),
      ...options.settings,
    },
    {
      clock,
      logger: createRecordingLogger(logLines),
      mailer: { sendMail: async (message) => void sentMails.push(message) },
      forecastSource: null,
      ...options.services,
    },
    options.webApp ?? null,
  );
  const url = `http://127.0.0.1:${server.port}`;
  const follower = new ApiClient(url);

  /** Connects as `client`'s user. `listEvents(name)` returns the payloads received so far. */
  async function connectSocket(client = follower) {
    const socket = io(url, { transports: ['websocket'], auth: client.credentials, forceNew: true });
    const receivedEvents: { name: string; payload: unknown }[] = [];
    sockets.push(socket);
    socket.onAny((name, payload) => receivedEvents.push({ name, payload }));
    await new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    return {
      socket,
      subscribe: (topic: string) => socket.emitWithAck('subscribe', topic),
      listEvents: (name: string) =>
        receivedEvents.filter((event) => event.name === name).map((event) => event.payload),
    };
  }

  async function stop() {
    for (const socket of sockets) socket.close();
    const stopping = server.stop();
    // A browser keeps connections open that have never carried a request.
    const sweep = setInterval(() => server.httpServer.closeAllConnections(), 100);
    await stopping;
    clearInterval(sweep);
    await rm(mediaDirectory, { recursive: true, force: true });
    if (!options.settings?.databaseUrl) await dropDatabase(databaseUrl);
  }

  return {
    ...server,
    url,
    databaseUrl,
    database: server.context.database,
    clock,
    sentMails,
    logLines,
    follower,
    connectSocket,
    stop,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
