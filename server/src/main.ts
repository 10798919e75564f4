import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { runEntryPoint, stopOnSignal } from './entryPoint';
import { createWebAppRouter } from './http/webApp';
import { createLogger } from './logger';
import { startServer } from './server';
import { createOpenMeteoSource } from './services/openMeteo';
import { createSmtpMailer } from './services/smtpMailer';
import { parseSettings } from './settings';

const WEB_DIRECTORY = fileURLToPath(new URL('../../expo-app/dist', import.meta.url));

await runEntryPoint(async () => {
  const settings = parseSettings(process.env);
  const logger = createLogger();
  const webApp = existsSync(WEB_DIRECTORY) ? createWebAppRouter(WEB_DIRECTORY) : null;
  const services = {
    logger,
    clock: { now: () => new Date() },
    mailer: settings.smtpUrl ? createSmtpMailer(settings.smtpUrl, settings.mailFrom) : null,
    forecastSource: settings.forecastUrl ? createOpenMeteoSource(settings.forecastUrl) : null,
  };
  const server = await startServer(settings, services, webApp);
  stopOnSignal(server.stop);
  logger.info(`Loadcall is listening on port ${server.port}`);
  if (!webApp) logger.warn('Serving the API only. Run "npm run build" and restart to serve the web app.');
});
