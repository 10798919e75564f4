import { createCompetition } from '../../test/factories';
import type { TestServer } from '../../test/testServer';

/** Creates three athletes, of whom the first two form a team. */
export async function createTeam(server: TestServer) {
  const sport = await createCompetition(server);
  const { organiser, path } = sport;
  const [ana, eva, iva] = await Promise.all(
    ['Ana', 'Eva', 'Iva'].map((name, index) => organiser.post(`${path}/athletes`, { name, bib: index + 1 })),
  );
  const team = await organiser.post(`${path}/teams`, {
    name: 'Spain',
    category: 'Accuracy',
    athleteIds: [ana.id, eva.id],
  });
  return { ...sport, ana, eva, iva, teamPath: `${path}/teams/${team.id}` };
}
