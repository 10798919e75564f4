import { SECTIONS } from '@loadcall/shared/constants/competition';
import { expect, test } from 'vitest';
import { createCompetition, createParticipant, createStaff } from '../../test/factories';
import { CONTENT_MARKER, createFullMeet } from '../../test/fullMeet';
import { TOPIC_POLICIES } from '../src/realtime/topicPolicies';
import { routes } from '../src/routes';
import { CALLERS, ROUTE_GROUPS, TOPIC_GROUPS } from './accessTable';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
const meet = await createFullMeet(server, { reservedSections: [...SECTIONS] });
const { competitionId, eventId, participantId, channelId } = meet.ids;
const other = await createCompetition(server);
const revoked = await createParticipant(server, competitionId, meet.organiser);
await meet.organiser.delete(`${meet.path}/codes/${revoked.codeId}`);

const clientsByCaller = {
  follower: server.follower,
  participant: meet.participant,
  otherParticipant: (await createParticipant(server, other.competition.id, other.organiser)).participant,
  revokedParticipant: revoked.participant,
  volunteer: meet.volunteer,
  organiser: await createStaff(server, competitionId, 'organiser'),
  otherOrganiser: await createStaff(server, other.competition.id, 'organiser'),
};

const routeRows = ROUTE_GROUPS.flatMap(({ allowedCallers, routes }) =>
  routes.split(',').map((route) => {
    const [method, shortPath] = route.trim().split(' ');
    const path = shortPath.replace(/^C/, '/competitions/:competitionId').replace(/^E/, '/events/:eventId');
    return { name: `${method} ${shortPath}`, method, path, allowedCallers };
  }),
);
const topicRows = TOPIC_GROUPS.flatMap(({ allowedCallers, kinds }) =>
  kinds.map((kind) => ({ kind, allowedCallers })),
);

async function filterCallers(predicate) {
  const outcomes = await Promise.all(CALLERS.map((caller) => predicate(clientsByCaller[caller])));
  return CALLERS.filter((_caller, index) => outcomes[index]);
}

/** A write gets a malformed body, so an admitted caller receives 400 and changes nothing. */
function sendProbe(client, { method, path }) {
  const body = method === 'GET' ? undefined : new Blob(['{'], { type: 'application/json' });
  return client.send(method, meet.fillPath(path), body);
}

test('the table lists every route', () => {
  const formatRoute = ({ method, path }) => `${method.toUpperCase()} ${path}`;
  expect(routeRows.map(formatRoute).sort()).toEqual(routes.map(formatRoute).sort());
});

test('the table lists every topic kind', () => {
  expect(topicRows.map(({ kind }) => kind).sort()).toEqual(Object.keys(TOPIC_POLICIES).sort());
});

test.each(routeRows)('$name admits exactly its callers', async (row) => {
  const admittedCallers = await filterCallers(async (client) => {
    const { status } = await sendProbe(client, row);
    return status !== 401 && status !== 403;
  });
  expect(admittedCallers).toEqual(row.allowedCallers);
});

const publicReads = routeRows.filter(
  ({ method, allowedCallers }) => method === 'GET' && allowedCallers === CALLERS,
);

test.each(publicReads)('$name shows reserved content only to its participant and organiser', async (row) => {
  // The participant's body is cached first, where a cache key without the audience would leak it.
  await sendProbe(meet.participant, row);
  const informedCallers = await filterCallers(async (client) => {
    const { body } = await sendProbe(client, row);
    return (Buffer.isBuffer(body) ? String(body) : JSON.stringify(body)).includes(CONTENT_MARKER);
  });
  expect([[], ['participant', 'organiser']]).toContainEqual(informedCallers);
});

test.each(topicRows)('topic $kind admits exactly its callers', async ({ kind, allowedCallers }) => {
  const topicId = { event: eventId, thread: `${competitionId}:${participantId}` }[kind] ?? competitionId;
  const admittedCallers = await filterCallers(async (client) => {
    const connection = await server.connectSocket(client);
    return (await connection.subscribe(`${kind}:${topicId}`)).ok;
  });
  expect(admittedCallers).toEqual(allowedCallers);
});

test("the message event admits only the thread's participant and the organiser", async () => {
  const admittedCallers = await filterCallers(async (client) => {
    const { socket } = await server.connectSocket(client);
    return (
      await socket.emitWithAck('message', { channelId, participantId, text: 'Hello', clientId: 'second' })
    ).id;
  });
  expect(admittedCallers).toEqual(['participant', 'organiser']);
});
