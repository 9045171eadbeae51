import { settingDrafts } from '@dawnline/core/records/settings';
import { expect, it, vi } from 'vitest';
import { openStore } from '@/data/store/store';
import { connectSqlite } from '../../../../dev/device/node-sqlite';
import { briefingReminder } from './reminders';

it('follows the setting and the local clock, and ends with the sign-in', async () => {
  let time = '2026-03-07T11:00Z';
  let next: string | null = null;
  const now = () => Date.parse(time);
  const feature = briefingReminder({
    now,
    timeZone: () => 'America/New_York',
    reminders: {
      requestPermission: async () => true,
      schedule: async (at) => void (next = new Date(at).toISOString().slice(0, 16)),
      cancel: async () => void (next = null),
    },
  });
  const account = { store: await openStore(connectSqlite(), { deviceId: 'phone', now }) };
  const stop = feature.start(account);
  await feature.beforeRefresh(account);
  expect(next).toBeNull();

  await account.store.save({ settings: settingDrafts({ briefingReminder: true }) });
  await vi.waitFor(() => expect(next).toBe('2026-03-07T12:00'));

  // The clocks go forward that night.
  time = '2026-03-07T12:00Z';
  await feature.beforeRefresh(account);
  expect(next).toBe('2026-03-08T11:00');

  stop();
  await vi.waitFor(() => expect(next).toBeNull());
});

it('fails no sync when the system refuses it', async () => {
  const refuse = () => Promise.reject(new Error('Notifications are not allowed'));
  const reminders = { requestPermission: async () => false, schedule: refuse, cancel: refuse };
  const feature = briefingReminder({ now: Date.now, timeZone: () => 'UTC', reminders });
  const account = { store: await openStore(connectSqlite(), { deviceId: 'phone', now: Date.now }) };
  await account.store.save({ settings: settingDrafts({ briefingReminder: true }) });
  feature.start(account);
  await expect(feature.beforeRefresh(account)).resolves.toBeUndefined();
});
