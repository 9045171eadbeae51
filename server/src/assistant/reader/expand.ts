function expandPattern(pattern: string): string[] {
  let phrases = [''];
  for (const slot of pattern.split(/\s+/)) {
    // An optional slot has the empty string as its last alternative.
    const alternatives = slot.replace(/\?$/, '/').split('/');
    phrases = phrases.flatMap((prefix) => alternatives.map((word) => `${prefix} ${word}`.trim()));
  }
  return phrases;
}

/** Every phrase that matches the comma-separated `patterns`. `a/b` is either word, `a?` optional. */
export function expandPhrases(patterns: string): string[] {
  return patterns.split(/,\s+/).flatMap(expandPattern);
}
