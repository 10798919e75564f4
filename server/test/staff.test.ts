import { describe, expect, test } from 'vitest';
import { createAdministrator, createCompetition, createEvent, createStaff } from '../../test/factories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

async function getAccount(client) {
  return (await client.get('/viewer')).account;
}

describe('staff', () => {
  test('an address is added in lower case', async () => {
    const { organiser, path } = await createCompetition(server);
    await organiser.post(`${path}/staff`, { email: ' Ana@Example.org ', role: 'volunteer' });
    expect(await organiser.get(`${path}/staff`)).toMatchObject([
      { role: 'organiser' },
      { email: 'ana@example.org', role: 'volunteer' },
    ]);
  });

  test('adding an address again changes its role', async () => {
    const { competition, organiser, path } = await createCompetition(server);
    const volunteer = await createStaff(server, competition.id, 'volunteer', 'ben@example.org');
    await organiser.post(`${path}/staff`, { email: 'ben@example.org', role: 'organiser' });
    expect((await getAccount(volunteer)).roles).toEqual([
      { competitionId: competition.id, role: 'organiser' },
    ]);
  });

  test('a malformed address is rejected', async () => {
    const { organiser, path } = await createCompetition(server);
    const response = await organiser.send('POST', `${path}/staff`, {
      email: 'ana@example.org, ben@example.org',
      role: 'volunteer',
    });
    expect(response.status).toBe(400);
  });

  test('removal applies to the next request', async () => {
    const { competition, organiser, path } = await createCompetition(server);
    const colleague = await createStaff(server, competition.id, 'organiser');
    await organiser.delete(`${path}/staff/${(await getAccount(colleague)).id}`);
    expect((await colleague.send('GET', `${path}/staff`)).status).toBe(403);
  });

  test('the last organiser cannot be removed', async () => {
    const { organiser, path } = await createCompetition(server);
    const response = await organiser.send('DELETE', `${path}/staff/${(await getAccount(organiser)).id}`);
    expect(response).toMatchObject({ status: 409, body: { error: { code: 'last_organiser' } } });
  });

  test('the last organiser cannot become a volunteer', async () => {
    const { organiser, path } = await createCompetition(server);
    const { email } = await getAccount(organiser);
    expect((await organiser.send('POST', `${path}/staff`, { email, role: 'volunteer' })).status).toBe(409);
  });

  test('parallel removals leave one organiser', async () => {
    const { competition, organiser: administrator, path } = await createCompetition(server);
    await createStaff(server, competition.id, 'organiser');
    const staff = await administrator.get(`${path}/staff`);
    await Promise.all(
      staff.map(({ accountId }) => administrator.send('DELETE', `${path}/staff/${accountId}`)),
    );
    expect(await administrator.get(`${path}/staff`)).toHaveLength(1);
  });
});

describe('an administrator', () => {
  test('appoints an organiser without holding a role', async () => {
    const { path } = await createCompetition(server);
    const administrator = await createAdministrator(server);
    const member = await administrator.post(`${path}/staff`, { email: 'cem@example.org', role: 'organiser' });
    expect(await administrator.get(`${path}/staff`)).toContainEqual(member);
  });

  test('lists unlisted competitions and sports', async () => {
    const { competition } = await createCompetition(server, { listed: false });
    const { sports } = await createEvent(server, [{ listed: false }]);
    const catalog = await (await createAdministrator(server)).get('/admin/catalog');
    expect(catalog.competitions.map(({ id }) => id)).toContain(competition.id);
    expect(catalog.events.flatMap(({ sportIds }) => sportIds)).toContain(sports[0].competition.id);
  });

  test('issues a code that signs a staff member in', async () => {
    const { competition, organiser: administrator, path } = await createCompetition(server);
    await administrator.post(`${path}/staff`, { email: 'dan@example.org', role: 'volunteer' });
    const { email, code } = await administrator.post('/admin/sign-in-codes', { email: 'dan@example.org' });
    const { roles } = await server.follower.post('/auth/login', { email, code });
    expect(roles).toEqual([{ competitionId: competition.id, role: 'volunteer' }]);
  });

  test('gets no sign-in code for an unknown address', async () => {
    const administrator = await createAdministrator(server);
    const response = await administrator.send('POST', '/admin/sign-in-codes', {
      email: 'unknown@example.org',
    });
    expect(response.body.error.code).toBe('unknown_account');
  });
});

test('an organiser cannot issue a sign-in code', async () => {
  const { competition, organiser: administrator } = await createCompetition(server);
  const organiser = await createStaff(server, competition.id, 'organiser');
  const { email } = await getAccount(administrator);
  expect((await organiser.send('POST', '/admin/sign-in-codes', { email })).status).toBe(403);
});
