/** Known words that together say something which no plan expresses. */
const UNREADABLE = [
  // A general question, not one about the user's data.
  /^(whats|what is|what are)(?!.* (my|i|me|the|today\w*|yesterday\w*|last|past|this)\b)/,
  /^how (much|many|long) (?!.*\b(i|ive|im|my|me)\b).*\b(is|are) (normal|enough|good|ok|okay|too)\b/,
  // Another person.
  /\b(a|my|the|average) (man|mate|buddy|dude|bro)\b/,
  // A wish or a hypothesis.
  /\bhow (much|many) .*\b(do i want|would i)\b/,
  // Filler words in another sense.
  /^(?!.*\b(far|distance|kms?|kilomet\w+|miles|meters|metres)\b).*\btravel/,
  /\b(sleep|eating) window\b/,
  /\bby (breakfast|lunch|dinner)\b/,
  // Consecutive days, or days with a run.
  /\b(days|nights) running\b/,
  // A skipped meal of any type, which is not a day without food.
  /\b(skip|skipped|skipping|miss|missed) (\w+ )?meals?\b/,
  // Shallow sleep, not short sleep.
  /\b(lightest|heaviest) sleep\b/,
  // An interval between events.
  /\bbetween\b(?! meals$|.* (and|to|vs) )/,
  // A limit that is approximate, or that could be an upper one.
  /\b(about|around|roughly|approximately|(only|just)( \w+)?) [\d.]+ (h|hrs?|hours?|g|grams)\b/,
  // A reference to a day that another clause selects.
  /\b(and|,) .*\b(that (day|night|morning)|then)\b/,
  // A judgement with no threshold.
  /\btoo (many|few|long|short|late|early|far|often)\b/,
  // A count with no threshold.
  /\b(how many|number of|count of) long\b/,
  // An exclusive filter.
  /\b(days|nights|times|often)\b.* (only|just) (?!curious|wondering)/,
  // A unit that no plan counts or averages by.
  /(?<!\bor )\b(more|fewer|less) (days|nights)\b/,
  /\bhow many (weekends|streaks)\b/,
  /^(?!.*\b(hrv|rhr|resting|recovery)\b).*\b((average|avg|mean) monthly|monthly (average|avg|mean))\b/,
  /\bmonthly (\w+ ){0,3}averages\b/,
  // A frequency distribution of values, as opposed to a breakdown by category.
  /^(?!.*\b(stages?|macro\w*|sports?|types?|workouts|meals?|by)\b).*\bdistribution\b/,
  // A stage's share of time asleep. The stage share metrics divide by a total that includes time awake.
  /^(?=.*\b(deep|rem|light|awake)\b).*(%|\b(per ?cent\w*|pct|share|proportion|fraction)) of (my |the )?(total sleep|(total )?time asleep|sleep (time|duration))\b/,
  // A holiday season, which has no fixed dates.
  /\b(over|during|across|throughout) (the )?(christmas|xmas|new years?)\b(?! (day|eve)\b)/,
  /\b(christmas|xmas|new years?) (period|time|window)\b/,
  // Daytime sleep, and naps as part of a sleep stage.
  /\b(during|in) the day\b(?! (after|before|of)\b)/,
  /\b(deep|rem|light|efficiency|bed)\b.* (including|counting) naps\b/,
  // An unspecified part of a period.
  /(?<!(bed|bedtime|sleep|wake|waking|woke|up) .*)\b(earlier|later) (today|this|in|on)\b/,
  // The latest time of day, which is read only for sleep.
  /\bthe latest (i|ive)\b(?!.*\b(bed|sleep|asleep|up)\b)/,
  // Sleeping late.
  /\b(sleep|slept) in(?=$| on\b| at\b)/,
];

export function isUnreadable(words: string[]): boolean {
  const text = words.join(' ');
  return UNREADABLE.some((pattern) => pattern.test(text));
}
