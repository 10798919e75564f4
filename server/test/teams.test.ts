import { describe, expect, test } from 'vitest';
import { createCompetition } from '../../test/factories';
import { createTeam } from './createTeam';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

describe('teams', () => {
  test('a name is unique within a category', async () => {
    const { organiser, path } = await createTeam(server);
    const { body } = await organiser.send('POST', `${path}/teams`, { name: 'SPAIN', category: 'accuracy' });
    expect(body.error.code).toBe('team_name_taken');
  });

  test('members must be entered in the competition', async () => {
    const { ana } = await createTeam(server);
    const { organiser, path } = await createCompetition(server);
    const { status } = await organiser.send('POST', `${path}/teams`, { name: 'Italy', athleteIds: [ana.id] });
    expect(status).toBe(400);
  });

  test('athleteIds sets the members and their order', async () => {
    const { organiser, teamPath, ana, iva } = await createTeam(server);
    const team = await organiser.patch(teamPath, { athleteIds: [iva.id, ana.id] });
    expect(team.members).toEqual(['Iva', 'Ana']);
  });

  test('deleting a team keeps its athletes', async () => {
    const { organiser, path, teamPath } = await createTeam(server);
    await organiser.delete(teamPath);
    expect(await organiser.get(`${path}/teams`)).toEqual([]);
    expect(await organiser.get(`${path}/athletes`)).toHaveLength(3);
  });
});

describe('substitutions', () => {
  async function createSubstitution() {
    const sport = await createTeam(server);
    const substitution = { athleteId: sport.ana.id, substituteId: sport.iva.id, fromRound: 2 };
    return { ...sport, team: await sport.organiser.post(`${sport.teamPath}/substitutions`, substitution) };
  }

  test('the substitute takes the position from the given round', async () => {
    const { team } = await createSubstitution();
    expect(team.athletes).toMatchObject([
      { name: 'Ana', position: 1, firstRound: 1, lastRound: 1 },
      { name: 'Iva', position: 1, firstRound: 2, lastRound: null },
      { name: 'Eva', position: 2 },
    ]);
  });

  test('undoing restores the replaced member', async () => {
    const { organiser, teamPath, iva } = await createSubstitution();
    const team = await organiser.delete(`${teamPath}/substitutions/${iva.id}`);
    expect(team.members).toEqual(['Ana', 'Eva']);
  });

  test('a current member cannot be the substitute', async () => {
    const { organiser, teamPath, ana, eva } = await createTeam(server);
    const { body } = await organiser.send('POST', `${teamPath}/substitutions`, {
      athleteId: ana.id,
      substituteId: eva.id,
      fromRound: 2,
    });
    expect(body.error.code).toBe('already_team_member');
  });

  test('a substitute cannot be replaced before jumping a round', async () => {
    const { organiser, teamPath, ana, iva } = await createSubstitution();
    const { body } = await organiser.send('POST', `${teamPath}/substitutions`, {
      athleteId: iva.id,
      substituteId: ana.id,
      fromRound: 2,
    });
    expect(body.error.code).toBe('invalid_substitution_round');
  });

  test('athleteIds cannot overwrite a substitution', async () => {
    const { organiser, teamPath, eva } = await createSubstitution();
    const { body } = await organiser.send('PATCH', teamPath, { athleteIds: [eva.id] });
    expect(body.error.code).toBe('team_has_substitutions');
  });

  test('a substitute cannot be removed from the competition', async () => {
    const { organiser, path, iva } = await createSubstitution();
    const { body } = await organiser.send('DELETE', `${path}/athletes/${iva.id}`);
    expect(body.error.code).toBe('team_has_substitutions');
  });
});

describe('a reserve in team accuracy', () => {
  /** Scores round 1, then replaces Ana with Iva, who is not an entrant of the individual discipline. */
  async function substituteReserve() {
    const { organiser, path, teamPath, ana, iva } = await createTeam(server);
    const [team] = await organiser.get(`${path}/teams`);
    const individual = await organiser.post(`${path}/disciplines`, {
      name: 'Individual',
      preset: 'accuracy',
    });
    const importScores = (text: string) =>
      organiser.post(`${path}/disciplines/${individual.id}/scores/import`, new Blob([text]));
    await importScores('name,r1\nAna,1\nEva,2');
    const teamAccuracy = await organiser.post(`${path}/disciplines`, {
      name: 'Teams',
      preset: 'team-accuracy',
      sourceIds: [individual.id],
      entrantIds: [team.id],
      teamSize: 2,
      countedMembers: 2,
    });
    await organiser.post(`${teamPath}/substitutions`, {
      athleteId: ana.id,
      substituteId: iva.id,
      fromRound: 2,
    });
    return {
      importScores,
      undoSubstitution: () => organiser.delete(`${teamPath}/substitutions/${iva.id}`),
      getIndividualResults: () => organiser.get(`${path}/results?discipline=${individual.id}`),
      getTeamResults: () => organiser.get(`${path}/results?discipline=${teamAccuracy.id}`),
    };
  }

  test('adds to the scores that the replaced member made', async () => {
    const { importScores, getTeamResults } = await substituteReserve();
    await importScores('name,r2\nEva,3\nIva,4');
    expect(await getTeamResults()).toMatchObject({ countedRounds: 2, results: [{ total: 10 }] });
  });

  test('keeps the team’s round open until scored', async () => {
    const { importScores, getTeamResults } = await substituteReserve();
    await importScores('name,r2\nEva,3');
    expect((await getTeamResults()).countedRounds).toBe(1);
  });

  test('does not reopen a completed individual round', async () => {
    const { getIndividualResults } = await substituteReserve();
    expect(await getIndividualResults()).toMatchObject({
      countedRounds: 1,
      results: [{ entrantName: 'Ana' }, { entrantName: 'Eva' }, { entrantName: 'Iva' }],
    });
  });

  test('leaves the individual discipline when the substitution is undone', async () => {
    const { undoSubstitution, getIndividualResults } = await substituteReserve();
    await undoSubstitution();
    expect((await getIndividualResults()).results).toHaveLength(2);
  });

  test('keeps a score when the substitution is undone', async () => {
    const { importScores, undoSubstitution, getIndividualResults } = await substituteReserve();
    await importScores('name,r2\nIva,4');
    await undoSubstitution();
    expect((await getIndividualResults()).results).toHaveLength(3);
  });
});
