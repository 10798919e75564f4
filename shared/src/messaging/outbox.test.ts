import { expect, test } from 'vitest';
import { Outbox } from './outbox';

function createOutbox(clientIds, outcomesByClientId = {}) {
  const state = { entries: [], attemptedIds: [] };
  const storage = { getEntries: () => state.entries, setEntries: (entries) => (state.entries = entries) };
  const outbox = new Outbox(storage, async ({ clientId }) => {
    state.attemptedIds.push(clientId);
    return outcomesByClientId[clientId] ?? 'settled';
  });
  for (const clientId of clientIds) outbox.enqueueEntry({ clientId });
  return { outbox, state };
}

test('a refused entry is kept and does not block the next', async () => {
  const { outbox, state } = createOutbox(['first', 'second'], { first: 'refused' });
  await outbox.flushEntries();
  expect(state.entries).toEqual([{ clientId: 'first', isRefused: true }]);
});

test('a deferred entry blocks the next', async () => {
  const { outbox, state } = createOutbox(['first', 'second'], { first: 'deferred' });
  await outbox.flushEntries();
  expect(state.attemptedIds).toEqual(['first']);
});

test('two concurrent flushes deliver each entry once', async () => {
  const { outbox, state } = createOutbox(['first', 'second']);
  await Promise.all([outbox.flushEntries(), outbox.flushEntries()]);
  expect(state.attemptedIds).toEqual(['first', 'second']);
});

test('an entry that is enqueued during a flush is delivered by it', async () => {
  const { outbox, state } = createOutbox(['first']);
  const flush = outbox.flushEntries();
  outbox.enqueueEntry({ clientId: 'second' });
  await flush;
  expect(state.attemptedIds).toEqual(['first', 'second']);
});

test('enqueuing a refused entry again makes it pending without duplicating it', async () => {
  const { outbox, state } = createOutbox(['first'], { first: 'refused' });
  await outbox.flushEntries();
  outbox.enqueueEntry(state.entries[0]);
  expect(state.entries).toEqual([{ clientId: 'first', isRefused: false }]);
});
