import { Outbox } from '@loadcall/shared/messaging/outbox';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { redeemCode } from '../../test/factories';
import { createChannelFixture, publishNotice } from '../../test/messagingFactories';
import { startSharedServer } from './sharedServer';

const MAX_ENTRY_COUNT = 6;

const server = await startSharedServer();
const { competition, organiser, code, path, messagesPath } = await createChannelFixture(server);
const notices = await Promise.all(
  Array.from({ length: MAX_ENTRY_COUNT }, (_, index) =>
    publishNotice(organiser, path, { title: `entry ${index}`, priority: true }),
  ),
);

function sendToServer(participant, { kind, index, clientId }) {
  server.clock.advanceTime(1);
  return kind === 'message'
    ? participant.post(messagesPath, { text: clientId, clientId })
    : participant.post(`${path}/notices/${notices[index].id}/read`);
}

/** A device whose deliveries meet `faults` in turn, and succeed once those are used up. */
function createDevice(participant, faults) {
  let storedEntries = '[]';
  const storage = {
    getEntries: () => JSON.parse(storedEntries),
    setEntries: (entries) => (storedEntries = JSON.stringify(entries)),
  };
  const remainingFaults = [...faults];
  const delayedEntries = [];

  async function deliverEntry(entry) {
    const fault = remainingFaults.shift() ?? 'none';
    if (fault === 'delayed request') delayedEntries.push(entry);
    if (fault === 'lost request' || fault === 'delayed request') return 'deferred';
    await sendToServer(participant, entry);
    if (fault === 'crash') throw new Error('crash');
    return fault === 'lost acknowledgement' ? 'deferred' : 'settled';
  }

  let outbox = new Outbox(storage, deliverEntry);
  function restartApp(error) {
    if (error.message !== 'crash') throw error;
    outbox = new Outbox(storage, deliverEntry);
  }
  return {
    delayedEntries,
    listEntries: storage.getEntries,
    enqueueEntry: (entry) => outbox.enqueueEntry(entry),
    reconnectTwice: () => Promise.all([outbox.flushEntries(), outbox.flushEntries()]).catch(restartApp),
  };
}

async function listStoredLabels(participantId) {
  const rows = await server.database.query(
    `SELECT text AS label, sent_at AS stored_at FROM messages WHERE participant_id = $1
     UNION ALL
     SELECT title, confirmed_at FROM notice_reads JOIN notices ON id = notice_id WHERE participant_id = $1
     ORDER BY stored_at`,
    [participantId],
  );
  return rows.map(({ label }) => label);
}

test('each entry is stored exactly once and in order, through lost requests, lost acknowledgements and restarts', async () => {
  const stepArbitrary = fc.record({
    kind: fc.constantFrom('message', 'confirmation'),
    isOnline: fc.boolean(),
  });
  const faultArbitrary = fc.constantFrom(
    'none',
    'lost request',
    'delayed request',
    'lost acknowledgement',
    'crash',
  );
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 2, maxLength: MAX_ENTRY_COUNT }),
    fc.array(faultArbitrary, { maxLength: 12 }),
    async (steps, faults) => {
      const { participant, participantId } = await redeemCode(server, competition.id, code);
      const device = createDevice(participant, faults);
      for (const [index, { kind, isOnline }] of steps.entries()) {
        device.enqueueEntry({ kind, index, clientId: `entry ${index}` });
        if (isOnline) await device.reconnectTwice();
      }
      for (let attempt = 0; attempt <= faults.length; attempt += 1) await device.reconnectTwice();
      for (const entry of device.delayedEntries) await sendToServer(participant, entry);

      expect(device.listEntries()).toEqual([]);
      expect(await listStoredLabels(participantId)).toEqual(steps.map((_, index) => `entry ${index}`));
    },
  );
  await fc.assert(property, { seed: 20260512, numRuns: 40 });
}, 90_000);
