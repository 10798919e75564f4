import type { Discipline } from '@loadcall/shared/models/discipline';
import type { ApiClient } from '../dev/apiClient';
import { createEvent } from './factories';
import type { TestServer } from './testServer';

interface Sport {
  organiser: ApiClient;
  path: string;
}

/** Adds a one-round points discipline. Each row is `name,bib,delegation,points`. */
export async function createFinal({ organiser, path }: Sport, rows: string[], state = 'official') {
  const { id } = await organiser.post<Discipline>(`${path}/disciplines`, {
    name: 'Final',
    preset: 'points',
    rounds: 1,
  });
  const disciplinePath = `${path}/disciplines/${id}`;
  const sheet = new Blob([['name,bib,delegation,r1', ...rows].join('\n')], { type: 'text/csv' });
  await organiser.post(`${disciplinePath}/scores/import`, sheet);
  if (state !== 'provisional') await organiser.put(`${disciplinePath}/state`, { state });
  return disciplinePath;
}

/** Spreads activities evenly over a competition. It bypasses the cache, so call it before the first read. */
export async function fillSchedule(server: TestServer, competitionId: string, activityCount: number) {
  await server.database.query(
    `INSERT INTO activities (competition_id, type, title, location, provisional, starts_at, ends_at)
     SELECT id, 'competition', 'Heat ' || number, 'Arena', number % 7 = 0, slot.start, slot.start + interval '30 min'
     FROM competitions, generate_series(1, $2::integer) number,
          LATERAL (SELECT starts_at + (ends_at - starts_at) * (number - 1) / $2::integer AS start) slot
     WHERE id = $1`,
    [competitionId, activityCount],
  );
}

/** Each sport has 100 activities, 3 notices and an official result of 40 athletes from 20 delegations. */
export async function createFilledEvent(server: TestServer, sportCount: number) {
  const games = await createEvent(
    server,
    Array.from({ length: sportCount }, (_, index) => ({ name: `Sport ${index + 1}` })),
  );
  for (const [sportIndex, sport] of games.sports.entries()) {
    const bibs = Array.from({ length: 40 }, (_, index) => sportIndex * 41 + index + 1);
    await Promise.all([
      fillSchedule(server, sport.competition.id, 100),
      createFinal(
        sport,
        bibs.map((bib, index) => `Athlete ${bib},${bib},Nation ${bib % 20},${index}`),
      ),
      ...['Transport', 'Weather', 'Protests'].map((title) =>
        games.organiser.post(`${sport.path}/notices`, {
          title,
          body: title.repeat(30),
          priority: false,
          audience: 'all',
        }),
      ),
    ]);
  }
  return games;
}
