import { once } from 'node:events';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFullMeet } from '../../test/fullMeet';
import { routes } from '../src/routes';
import { startSharedServer } from './sharedServer';

const SEED = Number(process.env.GENERATED_SEED ?? 20270108);
const RUN_COUNT = Number(process.env.GENERATED_RUN_COUNT ?? 40);

const server = await startSharedServer();
const meet = await createFullMeet(server);
const { ids } = meet;
await meet.organiser.put(`${meet.path}/disciplines/${ids.disciplineId}/state`, {
  state: 'provisional',
  reason: 'Reopened',
});
meet.organiser.credentials.accessTokens = meet.participant.credentials.accessTokens;

const now = new Date().toISOString();
const tomorrow = new Date(Date.now() + 86_400_000).toISOString();
const { athleteId, teamId, disciplineId, entrantId, channelId, competitionId, participantId } = ids;

/** Valid values for the fields of all routes, so that input with one bad field gets past the schemas. */
const VALID_FIELDS = {
  ...{ name: 'Name', title: 'Title', body: 'Body', text: 'Text', caption: 'Caption', location: 'Hangar' },
  ...{ email: 'staff@example.org', role: 'volunteer', code: 'ABCDEFGHJK', deviceId: athleteId, locale: 'en' },
  ...{ discipline: disciplineId, kind: 'civilian', venueName: 'Murcia', lat: 1, lon: 1, timeZone: 'UTC' },
  ...{ startsAt: now, endsAt: tomorrow, callTime: now, firstCallTime: now, reviewAt: now, since: now },
  ...{ aircraft: 'CASA', capacity: 20, version: 1, status: 'boarding', reason: 'wind', clientId: 'client' },
  ...{ shiftMinutes: 5, intervalMinutes: 5, minutes: 5, round: 1, fromRound: 2, disciplineId },
  ...{ preset: 'accuracy', rounds: 3, maxScore: 16, decimals: 0, state: 'provisional', disqualified: false },
  ...{ type: 'briefing', provisional: false, priority: true, audience: 'all', bib: '7', delegation: 'Spain' },
  ...{
    windMs: 3,
    windFromDeg: 90,
    windLimitMs: 7,
    qrPayload: 'payload',
    firstDate: '2027-01-01',
    lastDate: '2027-01-02',
  },
  ...{ channelId, competitionId, participantId, q: 'open', class: 'Women', before: ids.photoId },
  slots: [{ jumperName: 'Guest', position: 1, teamId, disciplineId, round: 1 }],
  loads: [{ id: ids.loadId, version: 1 }],
  scores: [{ entrantId, round: 2, value: 1 }],
  cuts: [{ afterRound: 1, keep: 2 }],
  athleteIds: [athleteId],
  entrantIds: [entrantId],
  classes: ['Women'],
  qrPayloads: ['payload'],
};

function listValuePaths(value) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listValuePaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceValue(container, [key, ...childPath], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(container) ? [...container] : { ...container };
  return Object.assign(copy, { [key]: replaceValue(container?.[key], childPath, replacement) });
}

const BOUNDARY_VALUES = [
  ...['', ' ', '\0', '\ud800', "'; --", '%', '\\', '=1+1', '__proto__', 'constructor', 'x'.repeat(6000)],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, null, undefined, [], {}, [null], [athleteId, athleteId]],
  ...['0000-01-01T00:00:00Z', '2999-12-31T23:59:59Z', '00000000-0000-0000-0000-000000000000'],
];
const anyValue = fc.oneof(
  { arbitrary: fc.constantFrom(...BOUNDARY_VALUES), weight: 3 },
  fc.jsonValue({ maxDepth: 2 }),
);
const mutatedFields = fc
  .array(fc.tuple(fc.constantFrom(...listValuePaths(VALID_FIELDS)), anyValue), {
    minLength: 4,
    maxLength: 20,
  })
  .map((mutations) =>
    mutations.reduce((fields, [path, value]) => replaceValue(fields, path, value), VALID_FIELDS),
  );
const anyPayload = fc.oneof({ arbitrary: mutatedFields, weight: 9 }, fc.jsonValue({ maxDepth: 3 }));

const sheetCell = fc.oneof(
  fc.constantFrom('', '3', '6,5', 'DNS', 'Ana', '"', '\0', '=1', '1e9', '-1'),
  fc.string(),
);
const anySheet = fc
  .tuple(fc.array(fc.array(sheetCell, { maxLength: 6 }), { maxLength: 4 }), fc.constantFrom(',', ';', '\t'))
  .map(([rows, separator]) =>
    [['name', 'r1', 'bib', 'team'], ...rows].map((row) => row.join(separator)).join('\n'),
  );
const anyFile = fc
  .oneof(anySheet, fc.uint8Array())
  .map((content) => new Blob([content], { type: 'text/csv' }));

function assertProperty(arbitrary, check) {
  return fc.assert(fc.asyncProperty(arbitrary, check), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
}

async function expectNoServerError(method, path, body) {
  const { status } = await meet.organiser.send(method.toUpperCase(), meet.fillPath(path), body);
  expect(status).toBeLessThan(500);
}

// These take no input, and would end the session or the meet that the other routes need.
const INPUTLESS_PATH_PATTERN = /\/(logout|close)$/;
const reads = routes.filter(({ method }) => method === 'get');
const writes = routes.filter(
  ({ method, path }) => !['get', 'delete'].includes(method) && !INPUTLESS_PATH_PATTERN.test(path),
);

test.each(reads)('GET $path survives generated query strings', ({ path }) =>
  assertProperty(mutatedFields, (fields) => {
    const entries = Object.entries(fields).map(([key, value]) => [
      key,
      typeof value === 'string' ? value.slice(0, 300) : JSON.stringify(value)?.slice(0, 50),
    ]);
    return expectNoServerError('get', `${path}?${new URLSearchParams(entries)}`);
  }),
);

test.each(writes.filter(({ bodyParser }) => bodyParser))(
  '$method $path survives generated files',
  ({ method, path }) =>
    assertProperty(
      fc.tuple(anyFile, fc.constantFrom(null, null, 'photo', 'document')),
      ([file, fieldName]) => {
        const form = new FormData();
        form.set('title', 'Title');
        form.set(fieldName, file);
        return expectNoServerError(method, path, fieldName ? form : file);
      },
    ),
);

test.each(['subscribe', 'unsubscribe', 'message', 'replay-alerts'])(
  'socket event %s survives generated payloads',
  async (event) => {
    const { socket } = await server.connectSocket(meet.organiser);
    const frameSizedPayload = anyPayload.filter((payload) => JSON.stringify(payload).length < 12_000);
    await assertProperty(frameSizedPayload, async (payload) => {
      expect((await socket.emitWithAck(event, payload)).error?.code).not.toBe('internal');
    });
  },
);

test.each(writes)('$method $path survives generated bodies', ({ method, path }) =>
  assertProperty(anyPayload, (body) => expectNoServerError(method, path, body)),
);

test.each(routes.filter(({ path }) => path.includes(':')))(
  '$method $path survives malformed ids',
  async ({ method, path }) => {
    for (const id of ['%00', '%E0%A4%A', 'constructor', '00000000-0000-0000-0000-000000000000']) {
      await expectNoServerError(method, path.replace(/:\w+(?!.*:)/, id));
    }
  },
);

test('a JSON body over 1 MB is rejected with 413', async () => {
  const response = await server.follower.send('POST', '/auth/login', { email: 'x'.repeat(1_100_000) });
  expect(response.status).toBe(413);
});

test('a socket frame over 16 KB closes the connection', async () => {
  const { socket } = await server.connectSocket();
  socket.emit('subscribe', 'x'.repeat(17_000));
  const [reason] = await once(socket, 'disconnect');
  expect(reason).toBe('transport close');
});
