import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { recoveryBand, scoreRecovery } from './score';
import { wholePoints } from './whole-points';

const reading = (value, mean, sd) => ({ value, baseline: { mean, sd, count: 30 } });

describe('the recovery score', () => {
  it('follows the formula', () => {
    // z = 1 + 0.5 + 0.15
    expect(scoreRecovery(reading(66, 60, 6), reading(48, 50, 2), 480)).toEqual({
      score: 78,
      terms: { hrv: 16.7, rhr: 8.35, sleep: expect.closeTo(2.505) },
    });
  });

  it('leaves out a missing term, and needs HRV with its baseline', () => {
    expect(scoreRecovery(reading(54, 60, 6), { value: 70, baseline: null }, null)).toEqual({
      score: 33,
      terms: { hrv: -16.7, rhr: null, sleep: null },
    });
    expect(scoreRecovery({ value: 54, baseline: null }, reading(48, 50, 2), 480)).toBeNull();
  });

  it('stays between 0 and 100', () => {
    expect(scoreRecovery(reading(200, 60, 1), undefined, null).score).toBe(100);
    expect(scoreRecovery(reading(2, 60, 1), undefined, null).score).toBe(0);
  });

  it('is amber from 34 to 66', () => {
    expect([33, 34, 66, 67].map(recoveryBand)).toEqual(['red', 'amber', 'amber', 'green']);
  });

  it('is 50 plus the whole points shown', () => {
    const [hrv, rhr, sleep] = [
      [53, 67],
      [47, 53],
      [330, 570],
    ].map(([min, max]) => fc.integer({ min, max }));
    fc.assert(
      fc.property(hrv, rhr, sleep, (ms, bpm, minutes) => {
        const { score, terms } = scoreRecovery(
          reading(ms, 60.3, 6.1),
          reading(bpm, 50.2, 2.3),
          minutes,
        );
        const points = wholePoints(terms);
        expect(50 + points.hrv + points.rhr + points.sleep).toBe(score);
        for (const term in terms) expect(Math.abs(points[term] - terms[term])).toBeLessThan(1);
      }),
    );
  });
});
