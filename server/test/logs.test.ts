import { expect, test } from 'vitest';
import { createFullMeet } from '../../test/fullMeet';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

test('the log of a failed request holds no code, token or message text', async () => {
  const { participant, organiser, code, path, ids } = await createFullMeet(server);
  const text = 'I hurt my ankle';
  // PostgreSQL quotes the rejected row in the detail of this error.
  await server.database.query('ALTER TABLE messages ADD CONSTRAINT forced_failure CHECK (false) NOT VALID');
  await participant.send('POST', `${path}/channels/${ids.channelId}/messages`, { text, clientId: 'second' });

  const log = server.logLines.join('');
  expect(log).toContain('forced_failure');
  const secrets = [text, code, organiser.credentials.token, ...participant.credentials.accessTokens];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
