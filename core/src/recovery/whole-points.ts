import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import type { RecoveryTerms } from './score';

const TERMS = ['hrv', 'rhr', 'sleep'] as const;

/** The terms as whole points that add up, with 50, to the score (unless the score was clamped). */
export function wholePoints(terms: RecoveryTerms): RecoveryTerms {
  const parts = TERMS.flatMap((term) => {
    const exact = terms[term];
    return exact === null ? [] : [{ term, exact, whole: Math.round(exact) + 0 }];
  });
  const shortfall = Math.round(sumBy(parts, 'exact')) - sumBy(parts, 'whole');
  const nearestToMoving = maxBy(parts, ({ exact, whole }) => (exact - whole) * shortfall);
  if (nearestToMoving) nearestToMoving.whole += shortfall;
  return { ...terms, ...Object.fromEntries(parts.map(({ term, whole }) => [term, whole])) };
}
