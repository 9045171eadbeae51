import type { HealthDrafts } from '@dawnline/core/records/collections';
import { readHealthFile } from '../health/read-file';
import type { ReplayCase } from './case';
import { latestById, plainHealthRecords, plainLogRecords, type LogDrafts } from './plain-records';
import { providerRecords } from './provider-replies';

export type CaseRecords = HealthDrafts & LogDrafts;

const HEALTH_INPUTS: ((given: ReplayCase) => HealthDrafts | Promise<HealthDrafts>)[] = [
  plainHealthRecords,
  providerRecords,
  async (given) => (await readHealthFile('healthKit', given.healthKit, given.timeZone)).records,
  async (given) =>
    (await readHealthFile('healthConnect', given.healthConnect, given.timeZone)).records,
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
