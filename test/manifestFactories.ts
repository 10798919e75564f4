import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { CompetitionInput } from '@loadcall/shared/models/competition';
import type { Load, LoadChanges, LoadInput, Manifest } from '@loadcall/shared/models/manifest';
import type { Athlete, Team } from '@loadcall/shared/models/roster';
import { createCompetition } from './factories';
import { buildGuestSlots } from './manifestBuilders';
import type { TestServer } from './testServer';

/** A live competition with shortcuts for what its manifest desk does through the API. */
export async function createManifestDesk(server: TestServer, fields: Partial<CompetitionInput> = {}) {
  const { competition, organiser, path } = await createCompetition(server, fields);
  const startMs = Math.floor(server.clock.now().getTime() / MINUTE_MS) * MINUTE_MS;
  let lastBib = 0;

  function buildCallTime(offsetMinutes: number) {
    return new Date(startMs + offsetMinutes * MINUTE_MS).toISOString();
  }

  function buildLoadInput(loadFields: Partial<LoadInput> = {}) {
    return { aircraft: 'CASA 212', callTime: buildCallTime(20), slots: buildGuestSlots(2), ...loadFields };
  }

  function addAthlete(name: string, delegation = 'Spain') {
    lastBib += 1;
    return organiser.post<Athlete>(`${path}/athletes`, { name, delegation, bib: String(lastBib) });
  }

  async function addTeam(name: string, memberCount: number) {
    const athleteIds: string[] = [];
    for (let position = 1; position <= memberCount; position += 1) {
      athleteIds.push((await addAthlete(`${name} jumper ${position}`, name)).id);
    }
    return organiser.post<Team>(`${path}/teams`, { name, athleteIds });
  }

  return {
    competition,
    organiser,
    path,
    topic: `manifest:${competition.id}`,
    buildCallTime,
    buildLoadInput,
    addAthlete,
    addTeam,
    addLoad: (loadFields?: Partial<LoadInput>) =>
      organiser.post<Load>(`${path}/loads`, buildLoadInput(loadFields)),
    updateLoad: ({ id, version }: Load, changes: Partial<LoadChanges>) =>
      organiser.patch<Load>(`${path}/loads/${id}`, { version, ...changes }),
    getManifest: (client = server.follower) => client.get<Manifest>(`${path}/manifest`),
    sendCheckIn: () => organiser.post(`${path}/manifest/check-in`),
  };
}

export function buildTeamSlots(team: Team) {
  return team.athletes.map(({ id, position }) => ({ athleteId: id, teamId: team.id, position }));
}
