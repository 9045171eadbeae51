import type { HealthDrafts } from '@dawnline/core/records/collections';
import { DAY_MS } from '@dawnline/core/time/days';
import { recordsFrom } from '@/health/records';
import { STREAMS, type HealthStore } from '@/health/source';
import { readWindow } from '@/health/windows';
import type { HealthFile } from './contents';
import { willingPhone } from './phone';
import { healthStandIn } from './stand-in';

/** A whole file through the real reader and mappers, with no database. */
export async function readHealthFile(
  store: HealthStore,
  file: HealthFile,
  timeZone: string,
): Promise<{ records: HealthDrafts; skippedIds: string[] }> {
  const { source, contents } = healthStandIn(store, willingPhone(Date.now));
  contents.change(file);
  await source.requestAccess();
  const access = await source.access();
  const { start, end } = contents.span() ?? { start: Date.now(), end: Date.now() };
  const span = { start: start - 2 * DAY_MS, end: end + DAY_MS };
  const reads = await Promise.all(
    STREAMS.filter((stream) => stream in access).map((stream) =>
      readWindow(source, stream, span, { timeZone }),
    ),
  );
  const samples = reads.flatMap((read) => read?.samples ?? []);
  const { skippedIds, ...records } = recordsFrom(samples, {
    store,
    assumedZones: () => ({ startZone: timeZone, endZone: timeZone }),
  });
  return {
    records,
    skippedIds: reads.flatMap((read) => read?.skippedIds ?? []).concat(skippedIds),
  };
}
