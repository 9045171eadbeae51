import { MARKS } from './marks';

function escaped(text: string): string {
  return text.replace(/[\\`*_[\]<>!~&|#]/g, '\\$&');
}

/** Bold for the first figure, which is the one asked for, and for any other with a unit. */
function emphasised(text: string): string {
  let seen = 0;
  return text.replace(MARKS, (mark, _name, _date, figure: string | undefined) =>
    figure && (seen++ === 0 || /\D$/.test(figure)) ? `**${figure}**` : mark,
  );
}

/** The only markup is ours: whatever a user or a model wrote stays text. */
export function toMarkdown(sentences: readonly string[], notes: readonly string[]): string {
  return [emphasised(escaped(sentences.join(' '))), escaped(notes.join(' '))]
    .filter(Boolean)
    .join('\n\n');
}
