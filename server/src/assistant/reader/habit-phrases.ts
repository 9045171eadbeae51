import { expandPhrases } from './expand';
import { normaliseWords } from './normalise';
import { PHRASES, type Phrases } from './phrase-table';
import { is, type Token } from './tokens';

/** Synonyms of common habits. The first is the default name if no user habit matches. */
const SYNONYM_GROUPS = [
  `alcohol, alcoholic drink/drinks/beverage/beverages, drink, drinks, drinking, drank, drunk, booze, boozing, beer, beers, wine, wines, pint, pints, cocktail, cocktails`,
  'caffeine, coffee, coffees, espresso, espressos, latte, lattes',
  'water, hydration',
  'meditation, meditations, meditate, meditated, meditating, mindfulness',
  'screens, screen time?, late screens/screen',
  'stretching, stretch, stretched',
  'journaling, journal, journaled, journalled, journalling',
  'sauna, saunas',
].map(expandPhrases);

/** The plural or singular of a habit's name, and the verb forms of a name that ends in "ing". */
function getInflections(name: string): string[] {
  const stem = /^(\w{3,})ing$/.exec(name)?.[1];
  if (stem) return [stem, `${stem}e`, `${stem}ed`];
  return [name.endsWith('s') ? name.slice(0, -1) : `${name}s`];
}

/** A habit name may shadow that of a sport or of an untracked metric, but no other word. */
export function buildHabitPhrases(habits: readonly string[]): Phrases {
  const userPhrases = habits.map((name) => [normaliseWords(name).join(' '), name] as const);
  const synonyms = SYNONYM_GROUPS.flatMap((group) => {
    const name = userPhrases.find(([phrase]) => group.includes(phrase))?.[1];
    const partialMatches = userPhrases.filter(([phrase]) =>
      phrase.split(' ').some((word) => group.includes(word)),
    );
    const habit = name ?? (partialMatches.length === 1 ? partialMatches[0]?.[1] : group[0]);
    return group.map((phrase) => [phrase, habit ?? phrase] as const);
  });
  const inflections = userPhrases
    .flatMap(([phrase, name]) => getInflections(phrase).map((form) => [form, name] as const))
    .filter(([form]) => !PHRASES.has(form));
  const isAvailable = (phrase: string): boolean =>
    PHRASES.get(phrase)?.some(({ type }) => type === 'activity' || type === 'untracked') ?? true;
  return new Map(
    [...inflections, ...synonyms, ...userPhrases]
      .filter(([phrase]) => isAvailable(phrase))
      .map(([phrase, value]) => [phrase, [{ type: 'habit', value }]]),
  );
}

/** Removes the words that only restate a habit: "alcohol intake", "minutes of meditation". */
export function removeHabitQualifiers(
  tokens: Token[],
  units: ReadonlyMap<string, string | null>,
): Token[] {
  const habit = tokens.find((token) => is(token, 'habit'));
  if (!habit) return tokens;
  const hasOtherSubject = tokens.some((token) => is(token, 'metric') || is(token, 'activity'));
  const unitName = units.get(habit.value)?.toLowerCase().replace(/^min$/, 'minutes');
  const unit = hasOtherSubject ? undefined : PHRASES.get(unitName ?? '')?.[0];
  return tokens.filter((token, index) => {
    const adjoinsHabit = is(tokens[index - 1], 'habit') || is(tokens[index + 1], 'habit');
    if (adjoinsHabit && is(token, 'aspect', 'eat')) return false;
    if (is(token, 'aspect', 'time')) return !is(unit, 'unit', 'min', 'hours');
    return !(is(token, 'unit') && token.value === unit?.value);
  });
}
