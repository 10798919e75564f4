import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { StartupError } from '../server/src/errors';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../expo-app/dev', import.meta.url));
const POLL_INTERVAL_MS = 250;

/** Starts Expo's development server for the entry in `expo-app/dev`. It ends with this process. */
export function startMetro(metroPort: number, serverPort: number): ChildProcess {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const metro = spawn(process.execPath, [expoCliPath, 'start', '--dev-client', '--port', String(metroPort)], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      // Otherwise the first visit to Organise, and each language, waits for a bundle of its own.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_DEV_SERVER_PORT: String(serverPort),
    },
  });
  process.on('exit', () => metro.kill());
  return metro;
}

export async function waitForMetro(metro: ChildProcess, metroUrl: string): Promise<void> {
  while (metro.exitCode === null) {
    const response = await fetch(`${metroUrl}/status`).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new StartupError(`Expo exited with code ${metro.exitCode}. If its port is in use, set METRO_PORT.`);
}
