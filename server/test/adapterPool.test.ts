import { expect, onTestFinished, test } from 'vitest';
import { createAdapterPool, endAdapterPool } from '../src/database/adapterPool';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

test('the pool ends although the adapter never releases its client', async () => {
  const pool = await createAdapterPool(server.databaseUrl, server.context.logger);
  const client = await pool.connect();
  onTestFinished(() => client.release());
  await endAdapterPool(pool);
  expect(pool.ending).toBe(true);
});
