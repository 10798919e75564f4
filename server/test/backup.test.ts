import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../dev/apiClient';
import { dropDatabase } from '../../dev/databases';
import { createFullMeet } from '../../test/fullMeet';
import { createTestDatabase, startTestServer } from '../../test/testServer';
import { startSharedServer } from './sharedServer';

const runCommand = promisify(execFile);
const server = await startSharedServer();

const COMPARED_PATHS = [
  ...['', '/manifest', '/results', '/teams', '/notices', '/activities', '/channels/:channelId/messages'],
  ...['/documents', '/documents/files/:fileId', '/photos', '/photos/:photoId/image'],
];

test('a dump and a copy of the media directory restore a whole meet', async () => {
  const meet = await createFullMeet(server);
  const backupDirectory = await mkdtemp(path.join(os.tmpdir(), 'loadcall-backup-'));
  const dumpPath = path.join(backupDirectory, 'loadcall.dump');
  const settings = {
    databaseUrl: await createTestDatabase(),
    mediaDirectory: path.join(backupDirectory, 'media'),
  };
  onTestFinished(() => rm(backupDirectory, { recursive: true }));
  onTestFinished(() => dropDatabase(settings.databaseUrl));

  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, server.databaseUrl]);
  await cp(server.context.settings.mediaDirectory, settings.mediaDirectory, { recursive: true });
  await runCommand('pg_restore', ['--no-owner', `--dbname=${settings.databaseUrl}`, dumpPath]);
  const restoredServer = await startTestServer({ settings });
  onTestFinished(restoredServer.stop);

  function readMeet(serverUrl) {
    const participant = new ApiClient(serverUrl, meet.participant.credentials);
    return Promise.all(COMPARED_PATHS.map((subpath) => participant.get(meet.fillPath(meet.path + subpath))));
  }
  expect(await readMeet(restoredServer.url)).toEqual(await readMeet(server.url));
});
