import { addDays } from '@dawnline/core/time/days';
import { expect, test, vi } from 'vitest';
import { healthConnectLibrary } from '../../../../dev/health/health-connect/library';
import { healthConnectWriter } from '../../../../dev/health/health-connect/writer';
import { TODAY, WATCH, phoneWith, stagesFrom } from '../../../../test/support/health-phone';
import { createImporter } from '../import/importer';
import { historyLimit } from '../import/state';
import { healthConnectSource } from './reader';

const SLEEP_DATES = [addDays(TODAY, -200), TODAY];
const PERMISSION_ERROR = Object.assign(new Error('Caller must be in the foreground'), {
  code: 'PERMISSION_ERROR',
});

/** Starts an import in the foreground, and reads its history in the background. */
async function importHistoryInBackground() {
  const files = SLEEP_DATES.map((date) =>
    healthConnectWriter(WATCH).sleep(stagesFrom(`${date} 00:00`, { light: 400 })),
  );
  const device = await phoneWith('healthConnect', files);
  const library = healthConnectLibrary(device.phone, device.contents);
  const source = healthConnectSource(library, { openURL: vi.fn(), openSettings: vi.fn() });
  const importer = createImporter({ ...device, source });
  await source.requestAccess();
  await importer.begin();
  await importer.readNew();

  // Android 14's responses to a background app without READ_HEALTH_DATA_IN_BACKGROUND.
  const readRecords = vi.spyOn(library, 'readRecords').mockResolvedValue({ records: [] });
  const getChanges = vi.spyOn(library, 'getChanges').mockRejectedValue(PERMISSION_ERROR);
  await importer.readHistory();
  readRecords.mockRestore();
  getChanges.mockRestore();

  return { device, importer };
}

test('an import interrupted by backgrounding resumes in the foreground', async () => {
  const { device, importer } = await importHistoryInBackground();

  await importer.readNew();
  await importer.readHistory();

  expect((await device.sleep()).map(({ date }) => date)).toEqual(SLEEP_DATES);
});

test('a denied background read is a transient failure, not a history limit', async () => {
  const { device } = await importHistoryInBackground();

  const state = await device.state();

  expect(state.failure).toBe('passing');
  expect(historyLimit(state)).toBeNull();
});
