import type { Socket } from 'node:net';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createLogger } from '../server/src/logger';
import { startServer, type RunningServer } from '../server/src/server';
import type { Settings } from '../server/src/settings';
import { seedDemo } from './demo/seedDemo';
import { simulateJumpDay } from './simulation/jumpDay';
import { consoleMailer } from './standIns/consoleMailer';
import { simulatedForecastSource } from './standIns/simulatedForecast';

/** Starts the server with stand-ins and the demo meet. It proxies Metro, so the app has one origin as in production. */
export async function startDevelopmentServer(settings: Settings, metroUrl: string): Promise<RunningServer> {
  const metroProxy = createProxyMiddleware({
    target: metroUrl,
    pathFilter: (path) => !path.startsWith('/socket.io'),
  });
  const services = {
    clock: { now: () => new Date() },
    logger: createLogger(),
    mailer: consoleMailer,
    forecastSource: simulatedForecastSource,
  };
  const server = await startServer(settings, services, metroProxy);
  server.httpServer.on('upgrade', (request, socket, head) =>
    metroProxy.upgrade(request, socket as Socket, head),
  );

  const { organiser, competitionIds } = await seedDemo(server.context, `http://127.0.0.1:${server.port}`);
  const simulation = new AbortController();
  void simulateJumpDay(organiser, competitionIds, simulation.signal);

  function stop(): Promise<void> {
    simulation.abort();
    return server.stop();
  }
  return { ...server, stop };
}
