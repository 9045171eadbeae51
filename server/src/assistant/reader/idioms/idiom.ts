/**
 * Replaces `words` with `replacement` if every context pattern holds. `$&` inserts the match.
 * Patterns use the vocabulary's notation, plus `^` and `$` (the question's ends), `#` (a number),
 * `_` (any word), `...` (any run of words) and `comma`.
 */
export interface Idiom {
  precededBy?: string;
  words: string;
  followedBy?: string;
  notPrecededBy?: string;
  notFollowedBy?: string;
  replacement: string;
}
