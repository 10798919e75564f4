import { DAY_MS } from '@loadcall/shared/constants/durations';
import { expect, test } from 'vitest';
import { startSharedServer } from '../../server/test/sharedServer';
import { createActivity } from '../../test/activityFactories';
import { createEvent } from '../../test/factories';
import { prepareDemoDatabase } from './demoDatabase';
import { moveDemoToToday } from './demoDates';

const server = await startSharedServer();

test('the schedule of a demo from last week moves forward by seven days', async () => {
  await prepareDemoDatabase(server.databaseUrl);
  const { event, organiser, sports } = await createEvent(server, [{}]);
  const original = await createActivity(sports[0], { startsAt: event.startsAt });
  await server.database.query(
    'INSERT INTO demo_meet (event_id, competition_ids, dated_for) VALUES ($1, $2, current_date - 7)',
    [event.id, [sports[0].competition.id]],
  );

  await moveDemoToToday(server.database);

  const [moved] = await organiser.get(`${sports[0].path}/activities`);
  expect(Math.round((Date.parse(moved.startsAt) - Date.parse(original.startsAt)) / DAY_MS)).toBe(7);
});
