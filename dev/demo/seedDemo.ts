import type { ServerContext } from '../../server/src/context';
import type { Database } from '../../server/src/database/database';
import { addAdministrator, assignRole } from '../../server/src/managers/accounts/accounts';
import type { ApiClient } from '../apiClient';
import { createSignedInClient } from '../sessions';
import { seedAccess } from './access';
import { moveDemoToToday } from './demoDates';
import { seedManifest } from './manifest';
import { seedMedia } from './media';
import { createDemoRecords, ORGANISER_EMAIL, VOLUNTEER_EMAIL } from './meet';
import { seedMessaging } from './messaging';
import { seedResults } from './results';
import { seedRoster } from './roster';
import { seedSchedule } from './schedule';

const SEEDERS = [seedRoster, seedResults, seedManifest, seedSchedule, seedAccess, seedMessaging, seedMedia];

interface Demo {
  organiser: ApiClient;
  competitionIds: string[];
}

async function deleteInterruptedDemo(database: Database): Promise<void> {
  await database.query(
    `DELETE FROM competitions WHERE id IN (SELECT unnest(competition_ids) FROM demo_meet);
     DELETE FROM events WHERE id IN (SELECT event_id FROM demo_meet);
     DELETE FROM demo_meet`,
  );
}

/** Seeds the demo meet once. Later runs keep it, with whatever the user has added. */
export async function seedDemo(context: ServerContext, serverUrl: string): Promise<Demo> {
  const { database } = context;
  await addAdministrator(database, ORGANISER_EMAIL);
  const organiser = await createSignedInClient(context, serverUrl, ORGANISER_EMAIL);
  const seededDemo = await database.queryFirst<{ competitionIds: string[] }>(
    'SELECT competition_ids AS "competitionIds" FROM demo_meet WHERE is_seeded',
  );
  if (seededDemo) {
    await moveDemoToToday(database);
    return { organiser, ...seededDemo };
  }

  await deleteInterruptedDemo(database);
  const { event, competitions } = await createDemoRecords(organiser);
  const competitionIds = Object.values(competitions).map(({ id }) => id);
  await database.runTransaction(async (transaction) => {
    await transaction.query('INSERT INTO demo_meet (event_id, competition_ids) VALUES ($1, $2)', [
      event.id,
      competitionIds,
    ]);
    for (const competitionId of competitionIds)
      await assignRole(transaction, competitionId, VOLUNTEER_EMAIL, 'volunteer');
  });
  const volunteer = await createSignedInClient(context, serverUrl, VOLUNTEER_EMAIL);
  for (const seedSubject of SEEDERS)
    await seedSubject({ context, organiser, volunteer, event, competitions });
  await database.query('UPDATE demo_meet SET is_seeded = true');
  return { organiser, competitionIds };
}
