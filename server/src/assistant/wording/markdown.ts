import type { Finding } from '../facts/finding';
import { MARKS } from './marks';

function escaped(text: string): string {
  return text.replace(/[\\`*_[\]<>!~&|#]/g, '\\$&');
}

/** Bold for the figure asked for, and for any other with a unit that is not an aside. */
function emphasised(text: string): string {
  let seen = 0;
  return text.replace(MARKS, (mark, _name, _date, figure: string | undefined, at: number) =>
    figure && text[at - 1] !== '(' && (seen++ === 0 || /\D$/.test(figure)) ? `**${figure}**` : mark,
  );
}

/** The only markup is ours: whatever a user or a model wrote stays text. */
export function toMarkdown({ outcome, facts, advice, notes }: Finding): string {
  const [body = '', counsel, smallPrint] = [facts, advice, notes].map((part) =>
    escaped(part.join(' ')),
  );
  return [
    outcome === 'answered' ? emphasised(body) : body,
    counsel,
    smallPrint && `_${smallPrint}_`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
