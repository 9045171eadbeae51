import type { SleepStage, StageSpan } from '@dawnline/core/records/sleep';
import { MINUTE_MS, lastDays } from '@dawnline/core/time/days';
import { instantInZone, minuteOfClockTime } from '@dawnline/core/time/zones';
import { recordsIn } from '@/data/store/record-queries';
import type { Store } from '@/data/store/store';
import { healthState } from '@/health/import/state';
import type { HealthStore } from '@/health/source';
import type { HealthFile } from '../../dev/health/contents';
import { healthConnectWriter } from '../../dev/health/health-connect/writer';
import { healthKitWriter } from '../../dev/health/healthkit/writer';
import { readingDevice } from '../../dev/health/reading-device';
import { joinFiles, type Author } from '../../dev/health/writers';

export const STORES: HealthStore[] = ['healthKit', 'healthConnect'];
export const ZONE = 'Europe/Berlin';
export const TODAY = '2026-11-10';
export const NOW = at(`${TODAY} 20:00`);
export const WATCH = { id: 'com.example.watch', isWatch: true };

/** `at('2026-11-09 23:00')`, on a zone's clocks. */
export function at(time: string, timeZone = ZONE) {
  return instantInZone(time.slice(0, 10), minuteOfClockTime(time.slice(11)), timeZone);
}

export function between(from: string, to: string) {
  return { start: at(from), end: at(to) };
}

/** Stages that follow one another, each with its minutes. */
export function stagesFrom(from: string | number, minutes: Partial<Record<SleepStage, number>>) {
  let end = typeof from === 'string' ? at(from) : from;
  return Object.entries(minutes).map(
    ([stage, length]) => ({ stage, start: end, end: (end += length * MINUTE_MS) }) as StageSpan,
  );
}

export function writerFor(kind: HealthStore, author: Author) {
  return kind === 'healthKit' ? healthKitWriter(author) : healthConnectWriter(author);
}

interface Setup {
  timeZone?: string;
  store?: Store;
  deviceId?: string;
}

/** A phone whose store holds these files. Change `clock` to let time pass, or to travel. */
export async function phoneWith(
  kind: HealthStore,
  files: HealthFile[],
  { timeZone = ZONE, ...given }: Setup = {},
) {
  const clock = { now: NOW, timeZone };
  const device = await readingDevice(kind, {
    ...given,
    now: () => clock.now,
    timeZone: () => clock.timeZone,
  });
  const { store, contents, source, importer, read } = device;
  contents.change(joinFiles(files));
  return {
    ...device,
    clock,
    write: (...more: HealthFile[]) => contents.change(joinFiles(more)),
    erase: (file: HealthFile) =>
      contents.change(
        {},
        (Object.values(file).flat() as { uuid?: string; metadata: { id: string } }[]).map(
          (item) => item.uuid ?? item.metadata.id,
        ),
      ),
    async connect() {
      await source.requestAccess();
      await importer.begin();
      await read();
    },
    state: async () => (await store.read(healthState.read))!,
    sleep: () => store.read((sql) => recordsIn(sql, 'sleep')),
    vitals: () => store.read((sql) => recordsIn(sql, 'vitals')),
    workouts: () => store.read((sql) => recordsIn(sql, 'workouts')),
    connections: () => store.read((sql) => recordsIn(sql, 'connections')),
    day: async (date = TODAY) => (await store.summaries(lastDays(1, date)))[0]!,
    /** The ids of the records queued for the server since the last call. */
    takeQueued: () =>
      store.transaction(async (tx) =>
        (await tx.all<{ id: string }>('delete from outbox returning id'))
          .map(({ id }) => id)
          .sort(),
      ),
  };
}

export async function connectedPhone(kind: HealthStore, files: HealthFile[], setup?: Setup) {
  const phone = await phoneWith(kind, files, setup);
  await phone.connect();
  return phone;
}
