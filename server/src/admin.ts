import { emailSchema } from '@loadcall/shared/models/account';
import { ChangeFeed } from './database/changeFeed';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import { runEntryPoint } from './entryPoint';
import { StartupError } from './errors';
import { createLogger } from './logger';
import { addAdministrator } from './managers/accounts/accounts';
import { issueSignInCode } from './managers/accounts/signIn';
import { parseSettings } from './settings';

await runEntryPoint(async () => {
  const [command, address] = process.argv.slice(2);
  const email = emailSchema.safeParse(address).data;
  if (command !== 'add' || !email) throw new StartupError('Usage: npm run admin -- add EMAIL');

  const { databaseUrl } = parseSettings(process.env);
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl, 1, createLogger());
  const database = createDatabase(pool, new ChangeFeed(databaseUrl));
  const accountId = await addAdministrator(database, email);
  const code = await issueSignInCode(database, accountId, 'administrator', new Date());
  await pool.end();
  console.log(`${email} is an administrator. One-time sign-in code, valid for 10 minutes: ${code}`);
});
