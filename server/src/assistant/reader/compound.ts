import type { Plan } from '../plan';
import { readTwoClauses } from './compound-clauses';
import { readList } from './compound-lists';
import { parseTokens, readWithEachLexicon, type Parse, type ReaderContext } from './parse';
import { is } from './tokens';

/** The plans of a question that asks several things. Null unless every part is understood. */
export function readCompoundQuestion(question: string, context: ReaderContext): Plan[] | null {
  const parsePart: Parse = (tokens) =>
    parseTokens(question, tokens, { ...context, previous: null });
  return readWithEachLexicon(question, context, (tokens) => {
    // "And my HRV and sleep?" depends on the previous question.
    if (context.previous && is(tokens[0], 'joint', 'and', 'about')) return null;
    return readList(tokens, parsePart) ?? readTwoClauses(tokens, parsePart);
  });
}
