/** Every wording that a list of phrases stands for. */
export function expand(phrases: string): string[] {
  return phrases.split(/,\s+/).flatMap((phrase) =>
    phrase.split(/\s+/).reduce(
      (starts, slot) => {
        const choices = slot.replace(/\?$/, '/').split('/');
        return starts.flatMap((start) => choices.map((word) => `${start} ${word}`.trim()));
      },
      [''],
    ),
  );
}
