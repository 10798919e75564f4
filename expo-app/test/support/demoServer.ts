import { fork } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { ErrorResponse, type FakeRequest } from './fakeApi';

const SCRIPT_PATH = path.join(__dirname, '../../../test/demoServerProcess.ts');

/** Starts the real server with the demo meet in a child process, and reads from it as the organiser. */
export async function startDemoServer() {
  const child = fork(SCRIPT_PATH, { cwd: path.join(SCRIPT_PATH, '../..'), execArgv: ['--import', 'tsx'] });
  const [{ url, token, competitionId }] = await once(child, 'message');
  // A read stays here until the test takes it, because one that has finished may not be on screen yet.
  const startedReads: Promise<unknown>[] = [];

  async function readPath(apiPath: string, params = {}) {
    const query = Object.entries(params)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
    const headers = { authorization: `Bearer ${token}` };
    const [response] = await once(
      http.get(`${url}/api${apiPath}?${query.join('&')}`, { headers }),
      'response',
    );
    const body = JSON.parse(await text(response));
    return response.statusCode < 400 ? body : new ErrorResponse(response.statusCode, body.error.code);
  }

  /** Writes are acknowledged and not sent, so that every test sees the same data. */
  async function answerRequest({ route, params }: FakeRequest) {
    const [method, apiPath] = route.split(' ');
    if (method !== 'GET') return {};
    const read = readPath(apiPath!, params);
    startedReads.push(read);
    return read;
  }

  async function stop() {
    child.disconnect();
    await once(child, 'exit');
  }

  return { competitionId, startedReads, readPath, answerRequest, stop };
}
