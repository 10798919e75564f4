import dotenv from 'dotenv';
import { StartupError } from './errors';

/** Loads `.env` and runs a command's `main`. A StartupError ends the process with just its message. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  dotenv.config({ quiet: true });
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;
  // npm forwards the signal that the terminal also sends, so it can arrive twice.
  function handleSignal(): void {
    if (isStopping) return;
    isStopping = true;
    void stop().then(() => process.exit(0));
  }
  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
