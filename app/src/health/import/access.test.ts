import { DAY_MS, MINUTE_MS, addDays } from '@dawnline/core/time/days';
import { describe, expect, test, vi } from 'vitest';
import { HISTORY_PERMISSION } from '../../../../dev/health/phone';
import {
  NOW,
  STORES,
  TODAY,
  WATCH,
  at,
  connectedPhone,
  phoneWith,
  stagesFrom,
  writerFor,
} from '../../../../test/support/health-phone';
import { historyLimit, importProgress } from './state';

describe.each(STORES)('%s', (kind) => {
  const watch = writerFor(kind, WATCH);
  const night = (daysAgo: number) =>
    watch.sleep(stagesFrom(`${addDays(TODAY, -daysAgo)} 00:00`, { light: 400 }));

  test('a refusal is denied, and allowing it in the settings brings the whole history', async () => {
    const phone = await phoneWith(kind, [night(90), night(0)]);
    phone.phone.showSheet = async () => [];
    await phone.connect();
    expect((await phone.connections())[0]).toMatchObject({ status: 'denied', metrics: [] });

    phone.phone.state.setState(({ asked }) => ({ granted: asked }));
    await phone.read();
    expect((await phone.state()).status).toBe('connected');
    expect(await phone.sleep()).toHaveLength(2);
  });

  test('a locked or busy store changes nothing, and the next read catches up', async () => {
    const phone = await connectedPhone(kind, [night(1)]);
    const before = await phone.state();
    await phone.takeQueued();
    phone.write(night(0));
    phone.phone.state.setState({ isLocked: true });
    await phone.read();
    expect(await phone.state()).toEqual({ ...before, failure: 'passing' });
    expect(await phone.takeQueued()).toEqual([]);

    phone.phone.state.setState({ isLocked: false });
    await phone.read();
    expect(await phone.sleep()).toHaveLength(2);
    expect((await phone.state()).failure).toBeNull();
  });

  test('an error at the very first read is no denial', async () => {
    const phone = await phoneWith(kind, [night(0)]);
    phone.phone.state.setState({ isLocked: true });
    await phone.connect();
    expect(await phone.state()).toMatchObject({ status: 'checking', failure: 'passing' });
  });

  test('limited history gives the recent weeks, and the rest once it is allowed', async () => {
    const sampleAtCutoff = watch.restingHr(NOW - 30 * DAY_MS + MINUTE_MS, 50);
    const phone = await phoneWith(kind, [
      night(200),
      night(40),
      sampleAtCutoff,
      night(26),
      night(0),
    ]);
    phone.phone.state.setState({ firstGrantAt: NOW + 1000 });
    phone.phone.showSheet = async (types) => types.filter((type) => type !== HISTORY_PERMISSION);
    await phone.connect();
    expect(await phone.sleep()).toHaveLength(2);
    expect(await phone.state()).toMatchObject({ status: 'connected', failure: null });
    expect(importProgress(await phone.state())).toBeNull();
    expect(historyLimit(await phone.state())).toBeGreaterThanOrEqual(NOW - 30 * DAY_MS);

    phone.phone.state.setState(({ asked }) => ({ granted: asked }));
    await phone.read();
    expect(await phone.sleep()).toHaveLength(4);
    expect(historyLimit(await phone.state())).toBeNull();
  });

  test('a history limit inside a wide window still gives the allowed weeks', async () => {
    const phone = await phoneWith(kind, [night(130), night(100), night(0)]);
    phone.phone.state.setState({ firstGrantAt: NOW - 90 * DAY_MS });
    phone.phone.showSheet = async (types) => types.filter((type) => type !== HISTORY_PERMISSION);
    await phone.connect();
    expect(await phone.sleep()).toMatchObject([{ date: addDays(TODAY, -100) }, { date: TODAY }]);
  });

  test('partial access is connected, and gives only what is allowed', async () => {
    const phone = await phoneWith(kind, [night(0), watch.restingHr(at(`${TODAY} 07:00`), 50)]);
    phone.phone.showSheet = async (types) => types.filter((type) => type.includes('Resting'));
    await phone.connect();
    expect((await phone.connections())[0]).toMatchObject({ status: 'connected', metrics: ['rhr'] });
    expect(await phone.day()).toMatchObject({ sleepMin: null, rhr: 50 });
  });

  test('withdrawn access deletes nothing, and what was written meanwhile comes when it returns', async () => {
    const phone = await connectedPhone(kind, [night(1)]);
    phone.phone.state.setState({ granted: [] });
    phone.write(night(0));
    await phone.read();
    expect(await phone.connections()).toMatchObject([{ status: 'denied' }, { status: 'denied' }]);
    expect(await phone.sleep()).toHaveLength(1);

    phone.phone.state.setState(({ asked }) => ({ granted: asked }));
    await phone.read();
    expect(await phone.sleep()).toHaveLength(2);
  });

  test('a store that goes missing is reported as such, with the data kept', async () => {
    const phone = await connectedPhone(kind, [night(0)]);
    phone.phone.state.setState({ availability: 'missing' });
    await phone.read();
    expect(await phone.state()).toMatchObject({ status: 'missing', failure: null });
    expect(await phone.sleep()).toHaveLength(1);
  });

  test('nothing undoes a Disconnect, not even an import under way', async () => {
    const phone = await phoneWith(kind, [night(300), night(1)]);
    await phone.source.requestAccess();
    await phone.importer.begin();
    await phone.importer.readNew();
    await Promise.all([phone.importer.readHistory(), phone.importer.disconnect('keep')]);
    phone.write(night(0));
    await phone.read();
    expect(await phone.sleep()).toMatchObject([{ date: addDays(TODAY, -1) }]);
    expect(await phone.connections()).toMatchObject([
      { status: 'notConnected' },
      { status: 'notConnected' },
    ]);
  });

  test('removing its data spares other sources’, and connecting again brings it back', async () => {
    const phone = await connectedPhone(kind, [night(0)]);
    const [own] = await phone.sleep();
    await phone.store.save({ sleep: [{ ...own!, id: 'from-another-phone' }] });
    await phone.importer.disconnect('remove');
    expect(await phone.sleep()).toMatchObject([{ id: 'from-another-phone' }]);
    await phone.connect();
    expect(await phone.sleep()).toMatchObject([{ id: 'from-another-phone' }, { id: own!.id }]);
  });
});

test('an empty HealthKit cannot be told from a refusal, until a sample comes', async () => {
  const phone = await connectedPhone('healthKit', []);
  expect((await phone.state()).status).toBe('denied');
  phone.write(writerFor('healthKit', WATCH).restingHr(NOW, 50));
  await phone.read();
  expect((await phone.state()).status).toBe('connected');
});

test('when Android shows no more sheets, the status stays denied and the settings open', async () => {
  const phone = await phoneWith('healthConnect', []);
  const system = Object.assign(phone.phone, { showSheet: vi.fn(async () => []), open: vi.fn() });
  for (let attempt = 0; attempt < 3; attempt++) await phone.connect();
  expect(system.showSheet).toHaveBeenCalledTimes(2);
  expect((await phone.state()).status).toBe('denied');
  await phone.source.openSettings();
  expect(system.open).toHaveBeenLastCalledWith('settings');

  system.state.setState({ availability: 'outdated' });
  await phone.source.openSettings();
  expect(system.open).toHaveBeenLastCalledWith(expect.stringContaining('play.google.com'));
});
