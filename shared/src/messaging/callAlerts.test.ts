import { expect, test } from 'vitest';
import { listCallAlerts } from './callAlerts';

const LOAD = {
  id: 'load-15',
  number: 15,
  status: 'planned',
  callTime: '2026-05-14T10:55:00.000Z',
  slots: [{ jumperName: 'Ana', position: 1, teamId: 'spain', teamName: 'Spain' }],
};

function listAlertIds(time, loadChanges = {}, hold = null) {
  const manifest = { hold, loads: [{ ...LOAD, ...loadChanges }] };
  return listCallAlerts(manifest, ['spain'], Date.parse(`2026-05-14T${time}:00Z`)).map(({ id }) => id);
}

test('a new alert applies at 15 and at 5 minutes before the call', () => {
  const times = Array.from({ length: 25 }, (_, index) => `10:${35 + index}`);
  const alertIds = times.map((time) => listAlertIds(time)[0]);
  expect(times.filter((_, index) => alertIds[index] !== alertIds[index - 1])).toEqual(['10:40', '10:50']);
});

test('boarding is alerted however far the call time is', () => {
  expect(listAlertIds('10:00', { status: 'boarding' })).toHaveLength(1);
});

test('a moved call is alerted again', () => {
  const [movedAlertId] = listAlertIds('10:45', { callTime: '2026-05-14T10:52:00.000Z' });
  expect(movedAlertId).toBeDefined();
  expect(listAlertIds('10:45')).not.toContain(movedAlertId);
});

test.each(['planned', 'boarding'])('a %s load is not alerted during a hold', (status) => {
  expect(listAlertIds('10:50', { status }, { reason: 'wind' })).toEqual([]);
});

test.each(['airborne', 'landed', 'cancelled'])('a load that is %s is not alerted', (status) => {
  expect(listAlertIds('10:50', { status })).toEqual([]);
});

test('a load with nobody starred is not alerted', () => {
  expect(listAlertIds('10:50', { slots: [{ jumperName: 'Guest', position: 1 }] })).toEqual([]);
});
