import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import type { SignInResult } from '@loadcall/shared/models/account';
import { ApiClient } from '../dev/apiClient';

const TSX_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

function buildArguments(entryName: string) {
  return ['--import', TSX_URL, fileURLToPath(new URL(`../server/src/${entryName}.ts`, import.meta.url))];
}

/** The process gets only `settings`: it runs outside the project, so it reads no developer's `.env`. */
function buildOptions(settings: Record<string, string>) {
  return { cwd: os.tmpdir(), env: { PATH: process.env.PATH, PORT: '0', ...settings } };
}

/** Starts the production entry, as `npm start` does, in a process of its own. */
export async function startServerProcess(settings: Record<string, string>) {
  const child = spawn(process.execPath, buildArguments('main'), buildOptions(settings));
  const exited = once(child, 'close');
  let output = '';
  const port = await new Promise<string>((resolve, reject) => {
    function recordOutput(chunk: Buffer) {
      output += chunk;
      const match = /listening on port (\d+)/.exec(output);
      if (match) resolve(match[1]!);
    }
    child.stdout.on('data', recordOutput);
    child.stderr.on('data', recordOutput);
    void exited.then(() => reject(new Error(output)));
  });

  /** Resolves with the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  }
  return { url: `http://127.0.0.1:${port}`, port, stop };
}

/** Runs `npm run admin -- add EMAIL`, and returns the last word printed. */
export async function runAdminCommand(databaseUrl: string, email: string) {
  const args = [...buildArguments('admin'), 'add', email];
  const { stdout } = await promisify(execFile)(
    process.execPath,
    args,
    buildOptions({ DATABASE_URL: databaseUrl }),
  );
  return stdout.trim().split(/\s+/).at(-1)!;
}

export async function signInFirstAdministrator(serverUrl: string, databaseUrl: string) {
  const email = 'director@example.org';
  const code = await runAdminCommand(databaseUrl, email);
  const { token } = await new ApiClient(serverUrl).post<SignInResult>('/auth/login', { email, code });
  return new ApiClient(serverUrl, { token });
}
