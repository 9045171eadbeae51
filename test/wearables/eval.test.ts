import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { evaluate } from '../../dev/eval/parts/wearables';

const WORKOUT = {
  id: 'ride',
  activity: 'cycling',
  start_datetime: '2026-05-04T10:00:00+00:00',
  end_datetime: '2026-05-04T10:30:00+00:00',
};

/** Scores an Oura sample directory that holds WORKOUT and a SOURCES.md with these table rows. */
async function scoreOuraRows(...rows: string[]) {
  const samplesDirectory = await mkdtemp(join(tmpdir(), 'dawnline-eval-'));
  onTestFinished(() => rm(samplesDirectory, { recursive: true }));
  const directory = join(samplesDirectory, 'oura');
  const lines = ['## Right values', '| File | Values |', '|---|---|', ...rows];
  await mkdir(directory);
  await writeFile(join(directory, 'workout.json'), JSON.stringify({ data: [WORKOUT] }));
  await writeFile(join(directory, 'SOURCES.md'), lines.join('\n'));
  const [score] = await evaluate(samplesDirectory);
  return score;
}

test('a row that differs from the mapped record fails', async () => {
  expect(await scoreOuraRows('| `workout.json` | load 19 |')).toMatchObject({
    passed: false,
    details: [expect.stringContaining('load is 18, not 19')],
  });
});

test('a row without a payload is reported as not checked', async () => {
  expect(await scoreOuraRows('| `sleep.json` | HRV 40 ms |')).toMatchObject({
    passed: null,
    details: [expect.stringMatching(/sleep\.json.*not checked/)],
  });
});

const MATCHING_ROW = '| `workout.json` | load 18 |';
const OUT_OF_SCOPE_ROW = '| `heartrate.json` | 70 bpm |';

test('an out-of-scope row is reported', async () => {
  expect(await scoreOuraRows(MATCHING_ROW, OUT_OF_SCOPE_ROW)).toMatchObject({
    details: [expect.stringMatching(/heartrate\.json.*out of scope/)],
  });
});

test('an out-of-scope row is excluded from the score', async () => {
  expect(await scoreOuraRows(MATCHING_ROW, OUT_OF_SCOPE_ROW)).toMatchObject({
    passed: true,
    result: expect.stringContaining('1 of 1 rows match'),
  });
});
