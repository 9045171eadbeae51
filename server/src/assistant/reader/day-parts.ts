import {
  COMPARISON_CUES,
  is,
  isDaytimeSubject,
  isNightSubject,
  type Meanings,
  type Token,
} from './tokens';

const CLOCK_LIMITS: Partial<Record<Meanings['dayPart'], Meanings['clockLimit']>> = {
  morning: { op: '<', minute: 12 * 60, isAmbiguous: false },
  evening: { op: '>=', minute: 17 * 60, isAmbiguous: false },
};

/** True if the subject already implies `part`: "breakfast this morning", "should I train tonight". */
function isImplied(part: Meanings['dayPart'], tokens: Token[]): boolean {
  if (tokens.some((token) => is(token, 'ask', 'whether'))) return true;
  const meal = part === 'morning' ? 'breakfast' : 'dinner';
  return part !== 'rolling' && tokens.some((token) => is(token, 'meal', meal));
}

/** The tokens that replace `part`. Null if no plan can express it. */
function resolveDayPart(
  part: Meanings['dayPart'],
  followsPeriod: boolean,
  tokens: Token[],
): Token[] | null {
  if (!tokens.some(isDaytimeSubject)) {
    if (followsPeriod) return [];
    const isCompared = tokens.some((token) => is(token, 'cue', ...COMPARISON_CUES));
    return part === 'night' && !isCompared ? [{ type: 'cue', value: 'night' }] : null;
  }
  if (tokens.some(isNightSubject)) return null;
  if (followsPeriod && isImplied(part, tokens)) return [];
  const limit = CLOCK_LIMITS[part];
  return limit ? [{ type: 'clockLimit', value: limit }] : null;
}

/**
 * A part of the day limits the time of a workout or meal. A night metric has one value per date, so
 * its "this morning" is only that date. Null if a part can be neither applied nor dropped.
 */
export function resolveDayParts(tokens: Token[]): Token[] | null {
  const resolved: Token[] = [];
  for (const [index, token] of tokens.entries()) {
    const replacement = is(token, 'dayPart')
      ? resolveDayPart(token.value, is(tokens[index - 1], 'period'), tokens)
      : [token];
    if (!replacement) return null;
    resolved.push(...replacement);
  }
  return resolved;
}
