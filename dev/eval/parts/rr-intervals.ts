import { join } from 'node:path';
import { rmssdOf, withoutArtefacts } from '@dawnline/core/vitals/rmssd';
import { difference, expectedFiles } from '../health/expected';
import type { Evaluate } from '../score';

function inMs(rmssd: number | null): string {
  return rmssd === null ? 'none' : `${rmssd.toFixed(4)} ms`;
}

export const evaluate: Evaluate = (samples) =>
  Promise.resolve(
    expectedFiles<{ rmssdMs: number }>(join(samples, 'rr-intervals')).map(
      ({ name, text, expected }) => {
        const intervals = text.trim().split(/\s+/).map(Number);
        const filtered = withoutArtefacts(intervals);
        const dropped = filtered.filter((interval) => interval === null).length;
        const details = difference('RMSSD', rmssdOf(intervals), expected.rmssdMs, 0.001);
        return {
          name,
          result: `RMSSD ${inMs(rmssdOf(intervals))}; without ${dropped} artefacts ${inMs(rmssdOf(filtered))}`,
          passed: details.length === 0,
          details,
        };
      },
    ),
  );
