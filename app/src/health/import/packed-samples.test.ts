import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Sample } from '../samples';
import { packSamples, unpackSamples } from './packed-samples';

const instant = fc.integer({ min: Date.parse('2000-01-01'), max: Date.parse('2099-12-31') });
const span = { start: instant, end: instant };
const zone = fc.constantFrom('Europe/Berlin', -300, 0, null);
const figure = fc.option(fc.nat(2));
const base = {
  ...span,
  id: fc.string(),
  source: fc.constantFrom('watch', 'healthStore'),
  writer: fc.constantFrom('com.example.watch', 'com.example.ring'),
  startZone: zone,
  endZone: zone,
};

const samplesOfKind: Record<Sample['kind'], fc.Arbitrary<Sample>> = {
  sleep: fc.record({
    ...base,
    kind: fc.constant('sleep'),
    stages: fc.array(fc.record({ ...span, stage: fc.constantFrom('light', 'awake') })),
  }),
  vitals: fc.record({
    ...base,
    kind: fc.constant('vitals'),
    type: fc.constant('hrv_rmssd_ms'),
    method: fc.constantFrom('reading', 'beats'),
    value: fc.constantFrom(0, 41.25),
    writtenAt: fc.option(instant),
  }),
  workouts: fc.record({
    ...base,
    kind: fc.constant('workouts'),
    type: fc.constantFrom('run', 'ride'),
    durationMin: fc.nat(2),
    distanceKm: figure,
    avgHr: figure,
    maxHr: figure,
    kcal: figure,
  }),
};

test.each(Object.entries(samplesOfKind))('packed %s come back as they were', (_, sample) => {
  fc.assert(
    fc.property(fc.array(sample), (samples) => {
      expect(unpackSamples(packSamples(samples))).toEqual(samples);
    }),
  );
});
