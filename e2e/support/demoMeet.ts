import { mock } from 'node:test';
import type { ApiClient } from '../../dev/apiClient';
import { prepareDemoDatabase } from '../../dev/demo/demoDatabase';
import { seedDemo } from '../../dev/demo/seedDemo';
import { simulatedForecastSource } from '../../dev/standIns/simulatedForecast';
import { createWebAppRouter } from '../../server/src/http/webApp';
import { redeemCode } from '../../test/factories';
import { startTestServer, type TestServer } from '../../test/testServer';
import { WEB_DIRECTORY } from './fixtures';

/** The clocks of the server and the browser stand still here, so every run shows the same screens. */
const DEMO_TIME = new Date('2026-05-14T10:41:00+02:00');
const SEED_TIME = new Date('2026-05-14T10:40:00+02:00');

function findRouteParams(server: TestServer) {
  return server.database.queryOne<Record<string, string>>(
    `SELECT competition.id AS "competitionId", event_id AS "eventId", 'Spain' AS delegation,
       discipline.id AS "disciplineId",
       (SELECT id FROM competitions WHERE name = 'Orienteering') AS "orienteeringId",
       (SELECT id FROM competitions WHERE name = 'Adriatic 4-way Open') AS "heldCompetitionId",
       (SELECT id FROM competitions WHERE name = 'Gulf Accuracy Cup') AS "upcomingCompetitionId",
       (SELECT id FROM competitions WHERE name = 'Alpine Style Trophy') AS "endedCompetitionId",
       (SELECT id FROM entrants WHERE discipline_id = discipline.id ORDER BY jump_order LIMIT 1) AS "entrantId",
       (SELECT id FROM teams WHERE competition_id = competition.id ORDER BY name, category LIMIT 1) AS "teamId",
       (SELECT id FROM loads WHERE competition_id = competition.id ORDER BY number DESC LIMIT 1) AS "loadId",
       (SELECT id FROM documents WHERE competition_id = competition.id ORDER BY published_at LIMIT 1) AS "documentId",
       (SELECT id FROM photos WHERE competition_id = competition.id ORDER BY created_at LIMIT 1) AS "photoId",
       (SELECT id FROM notices WHERE competition_id = competition.id AND priority) AS "noticeId",
       (SELECT id FROM channels WHERE name = 'Meet director') AS "channelId"
     FROM competitions competition JOIN disciplines discipline ON discipline.competition_id = competition.id
     WHERE competition.name = 'Parachuting' ORDER BY discipline.position LIMIT 1`,
  );
}

/** Redeems the personal code of the athlete who is entered in two sports. */
async function createAthleteClient(server: TestServer, competitionId: string) {
  const { code } = await server.database.queryOne<{ code: string }>(
    'SELECT code FROM invitation_codes JOIN entries USING (athlete_id) GROUP BY code HAVING count(*) = 2',
  );
  return (await redeemCode(server, competitionId, code)).participant;
}

async function seedDemoMeet(server: TestServer) {
  await prepareDemoDatabase(server.databaseUrl);
  const { organiser } = await seedDemo(server.context, server.url);
  const params = await findRouteParams(server);
  const path = `/competitions/${params.competitionId}`;
  const participant = await createAthleteClient(server, params.competitionId);
  await participant.post(`${path}/channels/${params.channelId}/messages`, { text: 'When is our rejump?' });
  await organiser.put(`/competitions/${params.heldCompetitionId}/manifest/hold`, { reason: 'wind' });
  // The server caches the forecast, which the stand-in dates by Date.now.
  await organiser.get(`${path}/weather`);
  const clients: Record<string, ApiClient> = { follower: server.follower, participant, organiser };
  return { server, params, clients, time: DEMO_TIME };
}

export async function startDemoMeet() {
  const clock = { now: () => DEMO_TIME };
  const server = await startTestServer({
    services: { clock, forecastSource: simulatedForecastSource },
    webApp: createWebAppRouter(WEB_DIRECTORY),
  });
  mock.method(clock, 'now', () => SEED_TIME);
  mock.method(Date, 'now', () => SEED_TIME.getTime());
  try {
    return await seedDemoMeet(server);
  } finally {
    mock.reset();
  }
}

export type DemoMeet = Awaited<ReturnType<typeof startDemoMeet>>;
