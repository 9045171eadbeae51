/**
 * `words` are replaced by `as` when the given neighbours are present. In `as`, `$&` is the match.
 * Patterns use the vocabulary's notation, plus `^` and `$` (the question's ends), `#` (a number),
 * `_` (any word), `...` (any run of words) and `comma`.
 */
export interface Idiom {
  after?: string;
  words: string;
  before?: string;
  notAfter?: string;
  notBefore?: string;
  as: string;
}
