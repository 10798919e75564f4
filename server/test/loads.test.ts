import { describe, expect, test } from 'vitest';
import { buildGuestSlots } from '../../test/manifestBuilders';
import { buildTeamSlots, createManifestDesk } from '../../test/manifestFactories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

function sendChanges({ organiser, path }, { id, version }, changes) {
  return organiser.send('PATCH', `${path}/loads/${id}`, { version, ...changes });
}

describe('creating a load', () => {
  test('concurrent loads get consecutive numbers and are listed numerically', async () => {
    const desk = await createManifestDesk(server);
    await Promise.all(Array.from({ length: 11 }, () => desk.addLoad()));
    const { loads } = await desk.getManifest();
    expect(loads.map(({ number }) => number)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  });

  test('a repeated clientId returns the first load and makes no revision', async () => {
    const desk = await createManifestDesk(server);
    const [first, second] = await Promise.all([
      desk.addLoad({ clientId: 'a' }),
      desk.addLoad({ clientId: 'a' }),
    ]);
    expect(second).toEqual(first);
    expect(await desk.getManifest()).toMatchObject({ revision: 1, loads: [first] });
  });

  test('a new aircraft is added once, whatever its letter case', async () => {
    const desk = await createManifestDesk(server);
    await desk.addLoad({ aircraft: 'Pilatus PC-6' });
    await desk.addLoad({ aircraft: 'PILATUS pc-6' });
    expect(await desk.organiser.get(`${desk.path}/aircraft`)).toMatchObject([
      { name: 'Pilatus PC-6', capacity: null },
    ]);
  });

  test('an athlete of another competition is rejected', async () => {
    const [desk, otherDesk] = [await createManifestDesk(server), await createManifestDesk(server)];
    const slots = [{ athleteId: (await otherDesk.addAthlete('Ana Ruiz')).id, position: 1 }];
    const response = await desk.organiser.send('POST', `${desk.path}/loads`, desk.buildLoadInput({ slots }));
    expect(response.status).toBe(400);
  });
});

describe('editing a load', () => {
  test('of two edits of one version, the second is a conflict', async () => {
    const desk = await createManifestDesk(server);
    const load = await desk.addLoad();
    const responses = await Promise.all([
      sendChanges(desk, load, { status: 'boarding' }),
      sendChanges(desk, load, { status: 'cancelled' }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a load of another competition is not found', async () => {
    const [desk, otherDesk] = [await createManifestDesk(server), await createManifestDesk(server)];
    expect((await sendChanges(desk, await otherDesk.addLoad(), { status: 'boarding' })).status).toBe(404);
  });

  test('a moved call keeps its previous time through later edits', async () => {
    const desk = await createManifestDesk(server);
    const load = await desk.addLoad();
    const movedLoad = await desk.updateLoad(load, { callTime: desk.buildCallTime(45) });
    const editedLoad = await desk.updateLoad(movedLoad, { callTime: movedLoad.callTime, slots: [] });
    expect(editedLoad).toMatchObject({ previousCallTime: load.callTime, slots: [] });
  });

  test('a cancelled load stays in the manifest with its reason', async () => {
    const desk = await createManifestDesk(server);
    await desk.updateLoad(await desk.addLoad(), { status: 'cancelled', cancelReason: 'Refuelling' });
    expect((await desk.getManifest()).loads).toMatchObject([
      { status: 'cancelled', cancelReason: 'Refuelling' },
    ]);
  });

  test('an athlete cannot board two loads at once', async () => {
    const desk = await createManifestDesk(server);
    const slots = [{ athleteId: (await desk.addAthlete('Ana Ruiz')).id, position: 1 }];
    await desk.updateLoad(await desk.addLoad({ slots }), { status: 'boarding' });
    const { body } = await sendChanges(desk, await desk.addLoad({ slots }), { status: 'boarding' });
    expect(body.error).toMatchObject({
      code: 'athlete_on_other_load',
      details: { name: 'Ana Ruiz', loadNumber: 1 },
    });
  });

  test('two athletes with one name can board different loads', async () => {
    const desk = await createManifestDesk(server);
    for (const athlete of [await desk.addAthlete('Ana Ruiz'), await desk.addAthlete('Ana Ruiz')]) {
      const load = await desk.addLoad({ slots: [{ athleteId: athlete.id, position: 1 }] });
      expect((await sendChanges(desk, load, { status: 'boarding' })).status).toBe(200);
    }
  });
});

describe('aircraft', () => {
  async function createDeskWithAircraft(capacity) {
    const desk = await createManifestDesk(server);
    const aircraft = await desk.organiser.post(`${desk.path}/aircraft`, { name: 'CASA 212', capacity });
    return { ...desk, aircraftPath: `${desk.path}/aircraft/${aircraft.id}` };
  }

  test('the first aircraft gives the competition a manifest', async () => {
    const desk = await createDeskWithAircraft(4);
    expect(await server.follower.get(desk.path)).toMatchObject({ hasAircraft: true });
  });

  test('a new load cannot exceed the capacity', async () => {
    const desk = await createDeskWithAircraft(4);
    const { body } = await desk.organiser.send(
      'POST',
      `${desk.path}/loads`,
      desk.buildLoadInput({ slots: buildGuestSlots(5) }),
    );
    expect(body.error).toMatchObject({
      code: 'aircraft_full',
      details: { aircraft: 'CASA 212', capacity: 4 },
    });
  });

  test('an edit that exceeds the capacity changes nothing', async () => {
    const desk = await createDeskWithAircraft(4);
    const load = await desk.addLoad();
    expect((await sendChanges(desk, load, { slots: buildGuestSlots(5) })).status).toBe(409);
    expect((await desk.getManifest()).loads).toEqual([load]);
  });

  test('the capacity cannot drop below a planned load', async () => {
    const desk = await createDeskWithAircraft(4);
    await desk.addLoad({ slots: buildGuestSlots(4) });
    const { body } = await desk.organiser.send('PUT', desk.aircraftPath, { name: 'CASA 212', capacity: 3 });
    expect(body.error.code).toBe('aircraft_full');
  });

  test('a cancelled load that no longer fits cannot be restored', async () => {
    const desk = await createDeskWithAircraft(4);
    const load = await desk.updateLoad(await desk.addLoad({ slots: buildGuestSlots(4) }), {
      status: 'cancelled',
    });
    await desk.organiser.put(desk.aircraftPath, { name: 'CASA 212', capacity: 3 });
    expect((await sendChanges(desk, load, { status: 'planned' })).body.error.code).toBe('aircraft_full');
  });

  test('an aircraft with loads cannot be deleted', async () => {
    const desk = await createDeskWithAircraft(4);
    await desk.addLoad();
    expect((await desk.organiser.send('DELETE', desk.aircraftPath)).body.error.code).toBe('aircraft_in_use');
  });

  test('a move that exceeds the capacity changes neither load', async () => {
    const desk = await createDeskWithAircraft(2);
    const [source, target] = [await desk.addLoad(), await desk.addLoad()];
    const response = await desk.organiser.send('POST', `${desk.path}/loads/move-slots`, {
      source,
      target,
      slotIndexes: [0],
    });
    expect(response.status).toBe(409);
    expect((await desk.getManifest()).loads).toEqual([source, target]);
  });
});

describe('rearranging loads', () => {
  test('reordered loads exchange their call times and keep their numbers', async () => {
    const desk = await createManifestDesk(server);
    const [first, second] = [await desk.addLoad(), await desk.addLoad({ callTime: desk.buildCallTime(40) })];
    await desk.organiser.post(`${desk.path}/loads/reorder`, { loads: [second, first] });
    expect((await desk.getManifest()).loads).toMatchObject([
      { id: first.id, number: 1, callTime: second.callTime, previousCallTime: first.callTime },
      { id: second.id, number: 2, callTime: first.callTime, previousCallTime: second.callTime },
    ]);
  });

  test('a reorder with an outdated version is a conflict', async () => {
    const desk = await createManifestDesk(server);
    const [first, second] = [await desk.addLoad(), await desk.addLoad()];
    await desk.updateLoad(first, { callTime: desk.buildCallTime(5) });
    const response = await desk.organiser.send('POST', `${desk.path}/loads/reorder`, {
      loads: [second, first],
    });
    expect(response.status).toBe(409);
  });

  test('a team moves to the end of another load', async () => {
    const desk = await createManifestDesk(server);
    const source = await desk.addLoad({ slots: buildTeamSlots(await desk.addTeam('Spain', 2)) });
    const target = await desk.addLoad({ slots: buildGuestSlots(1) });
    await desk.organiser.post(`${desk.path}/loads/move-slots`, { source, target, slotIndexes: [0, 1] });
    expect((await desk.getManifest()).loads).toMatchObject([
      { slots: [] },
      {
        slots: [
          { jumperName: 'Jumper 1' },
          { teamName: 'Spain', position: 2 },
          { teamName: 'Spain', position: 3 },
        ],
      },
    ]);
  });
});
