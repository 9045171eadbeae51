import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rmssdFromBeats, type Beat } from './rmssd';

/** Alternates 1000 and 1040 ms, so every difference is 40. */
function steady(count: number): number[] {
  return Array.from({ length: count }, (_, index) => 1000 + (index % 2) * 40);
}

function beatsOf(intervals: number[], gapAt?: number): Beat[] {
  let elapsed = 0;
  return [0, ...intervals].map((interval, index) => ({
    timeSinceSeriesStart: (elapsed += interval) / 1000,
    precededByGap: index - 1 === gapAt,
  }));
}

test('is the root mean square of successive differences', () => {
  const intervals = Array.from({ length: 25 }, (_, index) => [900, 930, 970, 930][index % 4]!);
  expect(rmssdFromBeats(beatsOf(intervals))).toBeCloseTo(Math.sqrt((30 ** 2 + 40 ** 2) / 2));
});

test('needs 20 differences', () => {
  expect(rmssdFromBeats(beatsOf(steady(21)))).toBeCloseTo(40);
  expect(rmssdFromBeats(beatsOf(steady(20)))).toBeNull();
  expect(rmssdFromBeats([])).toBeNull();
});

test('takes neither an interval nor a difference across a gap', () => {
  const slower = steady(12).map((interval) => interval + 150);
  expect(rmssdFromBeats(beatsOf([...steady(12), 1250, ...slower], 12))).toBeCloseTo(40);
});

test('one artefact anywhere leaves the result as it was', () => {
  const artefact = fc.oneof(fc.integer({ min: 0, max: 690 }), fc.integer({ min: 1360, max: 9000 }));
  fc.assert(
    fc.property(artefact, fc.nat(30), (interval, position) => {
      const intervals = steady(30).toSpliced(position, 0, interval);
      expect(rmssdFromBeats(beatsOf(intervals))).toBeCloseTo(40);
    }),
  );
});

test('a steady run outside 300–2,000 ms is no heartbeat', () => {
  expect(rmssdFromBeats(beatsOf(steady(40).map((interval) => interval / 4)))).toBeNull();
  expect(rmssdFromBeats(beatsOf(steady(40).map((interval) => interval * 2.1)))).toBeNull();
});
