import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import range from 'lodash/range.js';
import { expect, test } from 'vitest';
import { streamArchive } from './archive';
import { splitIntoParts } from './parts';

function archiveOf(count: number, onRead: (index: number) => void) {
  async function* content(index: number) {
    onRead(index);
    yield Buffer.alloc(200_000);
  }
  const entries = range(count).map((index) => ({
    path: `${index}.jpg`,
    compress: false,
    content: content(index),
  }));
  return streamArchive(entries, new Date());
}

test('stays only a few entries ahead of a slow reader', async () => {
  let [entriesRead, bytes, furthestAhead] = [0, 0, 0];
  for await (const chunk of archiveOf(60, () => entriesRead++)) {
    await setTimeout(2);
    bytes += chunk.length;
    furthestAhead = Math.max(furthestAhead, entriesRead - bytes / 200_000);
  }
  expect(entriesRead).toBe(60);
  expect(furthestAhead).toBeLessThan(10);
});

test('fails when an entry fails, and never ends as if whole', async () => {
  const archive = archiveOf(5, (index) => {
    if (index === 3) throw new Error('The database went away');
  });
  await expect(buffer(archive)).rejects.toThrow('The database went away');
});

test.each([
  [0, 1, [0]],
  [9000, 500_000, [4000, 4000, 1000]],
  [20_001, 1, [20_000, 1]],
])('splits %i photos of %i bytes into zip files that need no ZIP64', (count, size, lengths) => {
  const photos = range(count).map((index) => ({ key: String(index), size }));
  expect(splitIntoParts(photos).map((part) => part.length)).toEqual(lengths);
});
