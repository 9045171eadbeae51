import { DAY_MS } from '@dawnline/core/time/days';
import { expect, test } from 'vitest';
import { shouldPromptToConnect } from './connect-prompt';

const LAST_SYNCED_AT = Date.parse('2026-03-20T12:00Z');
const DEVICE_ID = 'this-device';

function createConnection(deviceId: string, inactiveDays: number, overrides = {}) {
  const lastSyncAt = LAST_SYNCED_AT - inactiveDays * DAY_MS;
  return { provider: 'healthStore', status: 'connected', deviceId, lastSyncAt, ...overrides };
}

const DISCONNECTED = { status: 'notConnected' };

test.each([
  ['a sign-out erased this device’s connection', [createConnection(DEVICE_ID, 0)]],
  ['the only other device is inactive for 2 days', [createConnection('old', 2)]],
])('prompts when %s', (_, connections) => {
  expect(shouldPromptToConnect(connections, DEVICE_ID, LAST_SYNCED_AT)).toBe(true);
});

test.each([
  ['no device was ever connected', []],
  ['another device is active', [createConnection('old', 9), createConnection('phone', 0.5)]],
  ['the other device is inactive for 31 days', [createConnection('old', 31)]],
  ['the other device was disconnected', [createConnection('old', 2, DISCONNECTED)]],
  ['only a wearable service is inactive', [createConnection('old', 2, { provider: 'oura' })]],
  [
    'this device was disconnected',
    [createConnection(DEVICE_ID, 0, DISCONNECTED), createConnection('old', 2)],
  ],
])('does not prompt when %s', (_, connections) => {
  expect(shouldPromptToConnect(connections, DEVICE_ID, LAST_SYNCED_AT)).toBe(false);
});
