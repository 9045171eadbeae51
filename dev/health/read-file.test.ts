import { expect, test } from 'vitest';
import {
  STORES,
  TODAY,
  WATCH,
  ZONE,
  between,
  stagesFrom,
  writerFor,
} from '../../test/support/health-phone';
import { healthFileSchema } from './contents';
import { healthKitWriter } from './healthkit/writer';
import { endingOn } from './move-file';
import { readHealthFile } from './read-file';
import { joinFiles } from './writers';

const NIGHT = stagesFrom('2024-07-01 23:00', { light: 400 });
const watch = healthKitWriter(WATCH);

test.each(STORES)('stray keys and items in a %s file spoil nothing', async (store) => {
  const [kind, items] = Object.entries(writerFor(store, WATCH).sleep(NIGHT))[0]!;
  const file = healthFileSchema.parse({ [kind]: [null, ...items, 7], note: 'July', steps: [{}] });
  const { records, skippedIds } = await readHealthFile(store, file, ZONE);
  expect(records.sleep).toMatchObject([{ asleepMin: 400 }]);
  expect(skippedIds).toHaveLength(2);
});

test('a workout with no source is skipped, and the rest are read', async () => {
  const span = between('2024-07-01 18:00', '2024-07-01 18:40');
  const [run] = watch.workout({ type: 'run', ...span }).workouts!;
  const workouts = [run!, { ...run, uuid: 'bad', sourceRevision: {} }];
  const read = await readHealthFile(
    'healthKit',
    { workouts, ...watch.heartRate(span.start, 150) },
    ZONE,
  );
  expect(read).toMatchObject({ records: { workouts: [{ avgHr: 150 }] }, skippedIds: ['bad'] });
});

test('a file is moved by its last sleep, not by later time in bed', async () => {
  const file = joinFiles([
    watch.sleep(NIGHT),
    watch.inBed(between('2024-07-08 23:00', '2024-07-09 07:00')),
  ]);
  const moved = await endingOn(TODAY, healthFileSchema.parse(file), ZONE);
  const { records } = await readHealthFile('healthKit', moved, ZONE);
  expect(records.sleep).toMatchObject([{ date: TODAY, endOffsetMin: 120 }]);
});
