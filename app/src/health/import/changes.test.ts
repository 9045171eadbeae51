import { DAY_MS, HOUR_MS, MINUTE_MS, addDays, lastDays } from '@dawnline/core/time/days';
import fc from 'fast-check';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { describe, expect, test, vi } from 'vitest';
import type { HealthFile } from '../../../../dev/health/contents';
import { watchNights } from '../../../../dev/health/nights';
import { readHealthFile } from '../../../../dev/health/read-file';
import { joinFiles } from '../../../../dev/health/writers';
import {
  NOW,
  STORES,
  TODAY,
  WATCH,
  ZONE,
  at,
  connectedPhone,
  phoneWith,
  stagesFrom,
  writerFor,
} from '../../../../test/support/health-phone';
import { createImporter } from './importer';
import { importProgress } from './state';

describe.each(STORES)('%s', (kind) => {
  const watch = writerFor(kind, WATCH);
  const night = (daysAgo: number) =>
    watch.sleep(stagesFrom(`${addDays(TODAY, -daysAgo)} 00:00`, { light: 300, deep: 100 }));
  const datesOf = (records: { date: string }[]) => records.map(({ date }) => date);

  test('history comes newest first, resumes after a restart, and stops at two years', async () => {
    const phone = await phoneWith(kind, [night(740), night(700), night(100), night(0)]);
    await phone.source.requestAccess();
    await phone.importer.begin();
    await phone.importer.readNew();
    const stopLocking = phone.store.subscribe(() => phone.phone.state.setState({ isLocked: true }));
    await phone.importer.readHistory();
    expect(datesOf(await phone.sleep())).toEqual([TODAY]);
    expect(importProgress(await phone.state())).toBeCloseTo(27 / 730);

    stopLocking();
    phone.phone.state.setState({ isLocked: false });
    const reads = vi.spyOn(phone.source, 'read');
    const restarted = createImporter(phone);
    await restarted.readNew().then(restarted.readHistory);
    expect(datesOf(await phone.sleep())).toEqual(
      [-700, -100, 0].map((days) => addDays(TODAY, days)),
    );
    expect(reads.mock.calls.find(([stream]) => stream === 'sleep')?.[1].end).toBe(
      NOW - 27 * DAY_MS,
    );
    expect(importProgress(await phone.state())).toBeNull();
  });

  test('a night across the edge of an import window is written once, and whole', async () => {
    const edge = NOW - 27 * DAY_MS;
    const pieces = stagesFrom(edge - 3 * HOUR_MS, { light: 120, deep: 120, rem: 120 });
    const phone = await connectedPhone(
      kind,
      pieces.map((piece) => watch.sleep([piece])),
    );
    const stored = await phone.store.read((sql) =>
      sql.all("select id from records where collection = 'sleep'"),
    );
    expect(stored).toHaveLength(1);
    expect(await phone.sleep()).toMatchObject([{ asleepMin: 360, updatedAt: NOW }]);
  });

  test('a night that arrives in several pages of changes is written once, and whole', async () => {
    const phone = await connectedPhone(kind, [night(9)]);
    const starts = range(2400).map((index) => at(`${TODAY} 00:00`) + index * 10_000);
    phone.write(
      ...starts
        .reverse()
        .map((start) => watch.sleep([{ stage: 'light', start, end: start + 10_000 }])),
    );
    await phone.read();
    expect((await phone.sleep()).slice(1)).toMatchObject([{ asleepMin: 400, updatedAt: NOW }]);
  });

  test('a read with nothing new queues nothing, and a deletion queues only its night', async () => {
    const phone = await connectedPhone(kind, [
      watchNights(kind, lastDays(10, TODAY), ZONE, NOW),
      night(11),
      night(12),
    ]);
    const [oldest] = await phone.sleep();
    await phone.takeQueued();
    phone.clock.now += HOUR_MS;
    await phone.read();
    expect(await phone.takeQueued()).toEqual([]);
    expect((await phone.state()).lastReadAt).toBe(NOW + HOUR_MS);

    phone.erase(night(12));
    await phone.read();
    expect(await phone.takeQueued()).toEqual(
      [oldest!.id, 'healthStore:phone', 'watch:phone'].sort(),
    );
    expect(await phone.sleep()).toHaveLength(11);
  });

  test('when saving fails the cursor stays, so the next read loses nothing', async () => {
    const phone = await connectedPhone(kind, [night(1)]);
    const run = (script: string) => phone.store.transaction((tx) => tx.script(script));
    await run(
      "create trigger refuse before insert on health_ids begin select raise(abort, 'no'); end",
    );
    phone.write(night(0));
    await phone.read();
    expect(await phone.sleep()).toHaveLength(1);
    expect((await phone.state()).failure).toBe('unexpected');
    await run('drop trigger refuse');
    await phone.read();
    expect(await phone.sleep()).toHaveLength(2);
  });

  test('after a cursor expires, additions and deletions are found and the rest is untouched', async () => {
    const phone = await connectedPhone(kind, [night(100), night(3), night(2), night(1)]);
    await phone.takeQueued();
    phone.erase(night(2));
    phone.write(night(0));
    phone.contents.edition = 'second';
    await phone.read();
    expect(datesOf(await phone.sleep())).toEqual(
      [-100, -3, -1, 0].map((days) => addDays(TODAY, days)),
    );
    expect(await phone.takeQueued()).toHaveLength(2);
  });

  test.each([0, 1])(
    'a read cut down to its newest %i samples deletes nothing older',
    async (count) => {
      const phone = await connectedPhone(kind, [night(3), night(2), night(1)]);
      const { read } = phone.source;
      phone.source.read = async (...query) => ({
        samples: sortBy((await read(...query))?.samples, ({ start }) => -start).slice(0, count),
        skippedIds: [],
      });
      await phone.takeQueued();
      await phone.connect();
      expect(await phone.takeQueued()).toEqual([]);
    },
  );

  test('any run of writes, deletions and reads ends where one fresh read does', async () => {
    const edit = fc.record({
      slot: fc.nat(24),
      writer: fc.constantFrom(watch, writerFor(kind, { id: 'com.example.ring' })),
      readsAfter: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(edit, { minLength: 10, maxLength: 40, size: 'max' }),
        async (edits) => {
          const held = new Map<string, HealthFile>([['first', night(20)]]);
          const phone = await connectedPhone(kind, [...held.values()]);
          for (const { slot, writer, readsAfter } of edits) {
            const start = at('2026-11-08 16:00') + slot * 45 * MINUTE_MS;
            const file = writer.sleep(
              stagesFrom(start, slot % 4 ? { light: 25 + 20 * (slot % 3) } : { awake: 40 }),
            );
            const key = JSON.stringify(file);
            if (held.delete(key)) phone.erase(file);
            else phone.write(held.set(key, file).get(key)!);
            if (readsAfter) await phone.read();
          }
          await phone.read();
          const { records } = await readHealthFile(kind, joinFiles([...held.values()]), ZONE);
          expect(sortBy(await phone.sleep(), 'id')).toMatchObject(sortBy(records.sleep, 'id'));
        },
      ),
      { numRuns: 10 },
    );
  });
});

describe('Health Connect', () => {
  const band = writerFor('healthConnect', WATCH);

  test.each([
    ['every page is read', false],
    ['an empty last page token ends the read', true],
  ])('%s', async (_case, isOlderSystem) => {
    const phone = await phoneWith(
      'healthConnect',
      range(1100).map((index) => band.rmssd(NOW - index * MINUTE_MS, 50)),
    );
    phone.phone.state.setState({ isOlderSystem });
    await phone.connect();
    expect(await phone.vitals()).toHaveLength(1100);
  });

  test('an edit in place moves its night', async () => {
    const session = (from: string) => ({
      SleepSession: [
        {
          ...band.sleep(stagesFrom(from, { light: 400 })).SleepSession![0],
          metadata: { id: 'same', dataOrigin: WATCH.id },
        },
      ],
    });
    const phone = await connectedPhone('healthConnect', [session('2026-11-01 00:00')]);
    phone.write(session(`${TODAY} 00:00`));
    await phone.read();
    expect(await phone.sleep()).toMatchObject([{ date: TODAY }]);
  });

  test('a record deleted and written again stands, and one written and deleted does not', async () => {
    const [rewritten, withdrawn] = [band.restingHr(NOW - HOUR_MS, 50), band.restingHr(NOW, 90)];
    const phone = await connectedPhone('healthConnect', [rewritten]);
    phone.erase(rewritten);
    phone.write(rewritten, withdrawn);
    phone.erase(withdrawn);
    await phone.read();
    expect(await phone.vitals()).toMatchObject([{ value: 50 }]);
  });
});
