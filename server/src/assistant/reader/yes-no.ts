const LIMIT = String.raw`(?:(?:more|less|fewer|higher|lower) than|over|under|above|below|at least) [\d.]+`;
const UNIT =
  '(?: (?:hours|hrs|h|minutes|mins|min|ms|bpm|%|percent|km|miles|kcal|calories|g|grams))?';
const SPORT_VERB =
  '(?:run|ran|walk|walked|ride|rode|ridden|cycled?|biked?|swim|swum|hiked?|train|trained|exercised?|work out|worked out|burn|burned)';
const COUNTED = '(?:times|workouts|sessions|runs|rides|swims|drinks|beers|coffees|cups|glasses)';
/** These make the limit apply to one day or one workout, not to the period's total. */
const NO_SINGLE_RECORD = String.raw`(?!.*\b(?:any|single|ever|once|every|each|a day|per|in 1|in a)\b)`;

const REWRITES: [RegExp, string][] = [
  [
    new RegExp(`^(?:did|have) i (${SPORT_VERB})(?: for)? ${LIMIT} (\\w+)${NO_SINGLE_RECORD}`),
    'how many $2 did i $1',
  ],
  [
    new RegExp(`^(?:did|have) i (\\w+(?: out)?) ${LIMIT} (${COUNTED})\\b${NO_SINGLE_RECORD}`),
    'how many $2 did i $1',
  ],
  [
    new RegExp(
      `^(?:is|was) my ((?:average|avg|mean|median|total)(?: [a-z]+){1,5}?) ${LIMIT}${UNIT}(?= |$)`,
    ),
    'what was my $1',
  ],
  [new RegExp(`^is my ((?:[a-z]+ ){1,3}?)${LIMIT}${UNIT}$`), 'what is my $1'],
];

/** "Did I run over 20 km this week?" is answered by the total, so it is read as a request for that. */
export function rewriteYesNoQuestion(text: string): string {
  return REWRITES.reduce(
    (rewritten, [pattern, replacement]) => rewritten.replace(pattern, replacement),
    text,
  );
}
