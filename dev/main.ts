import { runEntryPoint, stopOnSignal } from '../server/src/entryPoint';
import { parseSettings } from '../server/src/settings';
import { getDevelopmentDatabaseUrl } from './databases';
import { prepareDemoDatabase } from './demo/demoDatabase';
import { startDevelopmentServer } from './developmentServer';
import { startMetro, waitForMetro } from './metro';
import { printWelcome } from './welcome';

const DEFAULT_METRO_PORT = 8081;

await runEntryPoint(async () => {
  const settings = parseSettings({
    MEDIA_DIR: '.dev-media',
    ...process.env,
    DATABASE_URL: getDevelopmentDatabaseUrl(),
  });
  await prepareDemoDatabase(settings.databaseUrl);

  const metroPort = Number(process.env.METRO_PORT ?? DEFAULT_METRO_PORT);
  const metroUrl = `http://localhost:${metroPort}`;
  const metro = startMetro(metroPort, settings.port);
  const server = await startDevelopmentServer(settings, metroUrl);
  stopOnSignal(() => {
    metro.kill();
    return server.stop();
  });
  await waitForMetro(metro, metroUrl);
  await printWelcome(server, metroUrl);
});
