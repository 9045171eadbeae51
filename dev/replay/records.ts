import type { HealthDrafts } from '@dawnline/core/records/collections';
import type { HealthStore } from '@/health/source';
import { unknownKinds } from '../health/healthkit/file';
import { readHealthFile } from '../health/read-file';
import type { ReplayCase } from './case';
import { latestById, plainHealthRecords, plainLogRecords, type LogDrafts } from './plain-records';
import { providerRecords } from './provider-replies';

export type CaseRecords = HealthDrafts & LogDrafts;

/** What was passed over is told on stderr, which leaves the report as it is. */
async function storeRecords(store: HealthStore, given: ReplayCase): Promise<HealthDrafts> {
  const { records, skippedIds } = await readHealthFile(store, given[store], given.timeZone);
  const unknown = store === 'healthKit' ? unknownKinds(given[store]) : [];
  if (unknown.length > 0) console.warn(`${store}: not read: ${unknown.join(', ')}`);
  if (skippedIds.length > 0)
    console.warn(`${store}: ${skippedIds.length} malformed, skipped, such as ${skippedIds[0]}`);
  return records;
}

const HEALTH_INPUTS: ((given: ReplayCase) => HealthDrafts | Promise<HealthDrafts>)[] = [
  plainHealthRecords,
  providerRecords,
  (given) => storeRecords('healthKit', given),
  (given) => storeRecords('healthConnect', given),
];

/** What the stores would hold once all of a case's inputs had been read. */
export async function recordsOf(given: ReplayCase): Promise<CaseRecords> {
  const read: HealthDrafts[] = [];
  for (const input of HEALTH_INPUTS) read.push(await input(given));
  return {
    sleep: latestById(read.flatMap(({ sleep }) => sleep)),
    vitals: latestById(read.flatMap(({ vitals }) => vitals)),
    workouts: latestById(read.flatMap(({ workouts }) => workouts)),
    ...plainLogRecords(given),
  };
}
