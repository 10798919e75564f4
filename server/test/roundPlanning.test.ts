import { describe, expect, test } from 'vitest';
import { createManifestDesk } from '../../test/manifestFactories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

/** Three teams of two, in the jump order Spain, Italy, Qatar, and an aircraft with five slots. */
async function createMeet(preset = 'formation', capacity = 5) {
  const desk = await createManifestDesk(server);
  const { organiser, path } = desk;
  const teams = [
    await desk.addTeam('Spain', 2),
    await desk.addTeam('Italy', 2),
    await desk.addTeam('Qatar', 2),
  ];
  const interleavedAthletes = [0, 1].flatMap((index) => teams.map(({ athletes }) => athletes[index]));
  const entrantIds = (preset === 'formation' ? teams : interleavedAthletes).map(({ id }) => id);
  const discipline = await organiser.post(`${path}/disciplines`, {
    name: 'Open',
    preset,
    rounds: 1,
    entrantIds,
  });
  const aircraft = await organiser.post(`${path}/aircraft`, { name: 'Porter', capacity });
  const plan = {
    disciplineId: discipline.id,
    round: 1,
    aircraftIds: [aircraft.id],
    firstCallTime: desk.buildCallTime(10),
    intervalMinutes: 15,
  };

  async function listPendingNames() {
    const rounds = await organiser.get(`${path}/still-to-jump`);
    return rounds.find(({ round }) => round === 1)?.groups.map(({ name }) => name) ?? [];
  }

  return {
    ...desk,
    teams,
    listPendingNames,
    sendPlan: (fields = {}) => organiser.send('POST', `${path}/manifest/plan`, { ...plan, ...fields }),
    enterScore: (team, value, previousValue = null) =>
      organiser.put(`${path}/disciplines/${discipline.id}/scores`, {
        scores: [{ entrantId: team.id, round: 1, value, previousValue }],
      }),
  };
}

describe('planning a round', () => {
  test.each(['formation', 'accuracy'])(
    '%s loads follow the jump order and keep teams together',
    async (preset) => {
      const meet = await createMeet(preset);
      const { body: loads } = await meet.sendPlan();
      expect(loads.map(({ slots }) => slots.map(({ teamName }) => teamName))).toEqual([
        ['Spain', 'Spain', 'Italy', 'Italy'],
        ['Qatar', 'Qatar'],
      ]);
    },
  );

  test('all loads are made in one revision', async () => {
    const meet = await createMeet();
    const { revision } = await meet.getManifest();
    await meet.sendPlan();
    expect(await meet.getManifest()).toMatchObject({
      revision: revision + 1,
      loads: [{ callTime: meet.buildCallTime(10) }, { callTime: meet.buildCallTime(25) }],
    });
  });

  test('two clerks cannot plan one round twice', async () => {
    const meet = await createMeet();
    const responses = await Promise.all([meet.sendPlan(), meet.sendPlan()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('a team that fits in no aircraft is refused by name', async () => {
    const { body } = await (await createMeet('formation', 1)).sendPlan();
    expect(body.error).toMatchObject({ code: 'team_exceeds_capacity', details: { name: 'Spain' } });
  });

  test('a competition with planned loads can be deleted', async () => {
    const meet = await createMeet();
    await meet.sendPlan();
    await server.database.query('DELETE FROM competitions WHERE id = $1', [meet.competition.id]);
    expect(
      await server.database.query('SELECT id FROM loads WHERE competition_id = $1', [meet.competition.id]),
    ).toEqual([]);
  });
});

describe('still to jump', () => {
  test('a team with a score is not listed', async () => {
    const meet = await createMeet();
    await meet.enterScore(meet.teams[1], 0);
    expect(await meet.listPendingNames()).toEqual(['Spain', 'Qatar']);
  });

  test('the jumpers of a cancelled load are listed again', async () => {
    const meet = await createMeet();
    const { body: loads } = await meet.sendPlan();
    await meet.updateLoad(loads[1], { status: 'cancelled' });
    expect(await meet.listPendingNames()).toEqual(['Qatar']);
  });

  test('a rejump is listed until it has a slot of its own', async () => {
    const meet = await createMeet();
    const { body: loads } = await meet.sendPlan();
    await meet.updateLoad(loads[0], { status: 'landed' });
    await meet.enterScore(meet.teams[0], 'RJ');
    expect(await meet.listPendingNames()).toEqual(['Spain']);
    await meet.sendPlan();
    expect(await meet.listPendingNames()).toEqual([]);
  });

  test('the rejump of one team member is listed under their own name', async () => {
    const meet = await createMeet('accuracy');
    const [athlete] = meet.teams[0].athletes;
    await meet.updateLoad((await meet.sendPlan()).body[0], { status: 'landed' });
    await meet.enterScore(athlete, 'RJ');
    expect(await meet.listPendingNames()).toEqual([athlete.name]);
  });

  async function createMeetWithLandedRejump() {
    const meet = await createMeet();
    await meet.updateLoad((await meet.sendPlan()).body[0], { status: 'landed' });
    await meet.enterScore(meet.teams[0], 'RJ');
    await meet.updateLoad((await meet.sendPlan()).body[0], { status: 'landed' });
    return meet;
  }

  test('a rejump that waits for its score is not listed, even if RJ is resent', async () => {
    const meet = await createMeetWithLandedRejump();
    await meet.enterScore(meet.teams[0], 'RJ');
    expect(await meet.listPendingNames()).toEqual([]);
  });

  test('RJ over RJ lists a second rejump', async () => {
    const meet = await createMeetWithLandedRejump();
    await meet.enterScore(meet.teams[0], 'RJ', 'RJ');
    expect(await meet.listPendingNames()).toEqual(['Spain']);
  });

  test('RJ over the score of a rejump lists a second rejump', async () => {
    const meet = await createMeetWithLandedRejump();
    await meet.enterScore(meet.teams[0], 4, 'RJ');
    await meet.enterScore(meet.teams[0], 'RJ', 4);
    expect(await meet.listPendingNames()).toEqual(['Spain']);
  });

  test('teams tied for a medal are listed until their jump-off has a load', async () => {
    const meet = await createMeet();
    await meet.sendPlan();
    for (const [index, score] of [20, 15, 20].entries()) await meet.enterScore(meet.teams[index], score);
    expect(await meet.listPendingNames()).toEqual(['Spain', 'Qatar']);

    const { body: loads } = await meet.sendPlan({ isJumpOff: true });
    expect(loads[0].slots[0]).toMatchObject({ teamName: 'Spain', round: 1, isJumpOff: true });
    expect(await meet.listPendingNames()).toEqual([]);
  });
});
