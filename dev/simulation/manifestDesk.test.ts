import { DAY_MS } from '@loadcall/shared/constants/durations';
import { expect, test } from 'vitest';
import { startSharedServer } from '../../server/test/sharedServer';
import { createManifestDesk } from '../../test/manifestFactories';
import { stepManifestDesk } from './manifestDesk';

const server = await startSharedServer();

async function runSteps(desk, stepCount) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1)
    await stepManifestDesk(desk.organiser, desk.competition);
  return desk.getManifest();
}

test('a hold stops the simulated loads and is left in place', async () => {
  const desk = await createManifestDesk(server);
  await desk.addLoad({ callTime: desk.buildCallTime(-1) });
  await desk.organiser.put(`${desk.path}/manifest/hold`, { reason: 'wind' });
  expect(await runSteps(desk, 1)).toMatchObject({ hold: { reason: 'wind' }, loads: [{ status: 'planned' }] });
});

test('a day later, the old load is boarding and future loads are planned', async () => {
  const desk = await createManifestDesk(server);
  await desk.addTeam('Spain', 2);
  await desk.addLoad();
  server.clock.advanceTime(DAY_MS);
  const { loads, updatedAt } = await runSteps(desk, 3);
  expect(loads.map(({ status, callTime }) => [status, callTime > updatedAt])).toEqual([
    ['boarding', false],
    ['planned', true],
    ['planned', true],
  ]);
});
