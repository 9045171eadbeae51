import type { HealthDrafts } from '@dawnline/core/records/collections';
import type { HealthStore } from '@/health/source';
import { healthFileSchema, type HealthFile } from '../../health/contents';
import { readHealthFile } from '../../health/read-file';
import type { Score } from '../score';
import { expectedFiles } from './expected';
import { sleepScores, type ExpectedSession } from './sleep';

export interface ReadSample<Expected> {
  name: string;
  file: HealthFile;
  records: HealthDrafts;
  expected: Expected;
}

/** Reads each file of a folder with the store's real reader, and scores its sleep and the rest. */
export async function scoreFolder<Expected>(
  store: HealthStore,
  folder: string,
  scoreRest: (sample: ReadSample<Expected>) => Score[] | Promise<Score[]>,
): Promise<Score[]> {
  const scores: Score[] = [];
  type Common = { deviceZone?: string; sessions?: ExpectedSession[] };
  for (const { name, text, expected } of expectedFiles<Expected & Common>(folder)) {
    const file = healthFileSchema.parse(JSON.parse(text));
    const { records, skippedIds } = await readHealthFile(store, file, expected.deviceZone ?? 'UTC');
    if (expected.sessions) scores.push(...sleepScores(name, records, expected.sessions));
    scores.push(...(await scoreRest({ name, file, records, expected })));
    if (skippedIds.length > 0)
      scores.push({ name, result: `${skippedIds.length} malformed, skipped`, passed: null });
  }
  return scores;
}
