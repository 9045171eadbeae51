import { describe, expect, it } from 'vitest';
import { dailyVital } from '../../../test/support/health-records';
import { DEFAULT_SETTINGS } from '../records/settings';
import { deriveSummaries } from '../summaries/derive';
import { addDays, datesIn, lastDays } from '../time/days';
import { habitPatterns, patternInputRange } from './habit-patterns';

const range = lastDays(30, '2026-05-30');
const nights = datesIn(range);
const evening = (night) => addDays(nights[night], -1);
const DRANK = [4, 9, 10, 17, 22, 27];
const tick = (night) => ({ habitId: 'habit', date: evening(night), done: true, amount: null });
const meal = (night) => ({ date: evening(night), kcal: 500, proteinG: 0, carbsG: 0, fatG: 0 });
const everyMeal = nights.map((_, night) => meal(night));
const hrv = nights.map((date, night) =>
  dailyVital('hrv_rmssd_ms', date, 60 + ((night * 7) % 5) - (DRANK.includes(night) ? 12 : 0)),
);

function hrvPattern({ entries, kind = 'boolean', meals = everyMeal, vitals = hrv }) {
  const request = { range: patternInputRange(range), settings: DEFAULT_SETTINGS, now: 0 };
  const summaries = deriveSummaries({ vitals, meals }, request);
  return habitPatterns({ habits: [{ id: 'habit', kind }], entries, summaries, range })[0];
}

describe('a yes/no habit', () => {
  it('is measured on the next night, against days since its first entry', () => {
    const { verdict, nightsWith, nightsWithout, effect } = hrvPattern({ entries: DRANK.map(tick) });
    expect([verdict, nightsWith, nightsWithout]).toEqual(['lower', 6, 20]);
    expect(effect.interval[0]).toBeLessThan(-12);
    expect(effect.interval[1]).toBeGreaterThan(-12);
    expect(effect.interval[1]).toBeLessThan(-9);
  });

  it('does not take a day with nothing logged for a no', () => {
    expect(hrvPattern({ entries: DRANK.map(tick), meals: [meal(12), meal(13)] })).toMatchObject({
      verdict: 'tooFew',
      nightsWithout: 2,
      effect: null,
    });
  });

  it('does not mistake another device’s scale for an effect', () => {
    const vitals = hrv.map((vital, night) =>
      DRANK.includes(night) ? { ...vital, source: 'polar' } : vital,
    );
    expect(hrvPattern({ entries: DRANK.map(tick), vitals })).toMatchObject({
      verdict: 'tooFew',
      series: { source: 'oura' },
    });
  });

  it('finds nothing in a flat series', () => {
    const vitals = hrv.map((vital) => ({ ...vital, value: 60.1 }));
    expect(hrvPattern({ entries: DRANK.map(tick), vitals }).verdict).toBe('unclear');
  });
});

it('splits a quantity into more and less, also when most days are alike', () => {
  const entries = nights.map((_, night) => ({
    ...tick(night),
    done: null,
    amount: DRANK.includes(night) ? 1 : 3,
  }));
  expect(hrvPattern({ entries, kind: 'quantity' })).toMatchObject({
    verdict: 'higher',
    threshold: 1,
    nightsWith: 24,
    nightsWithout: 6,
  });
});
