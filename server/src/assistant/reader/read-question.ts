import { planOf, type Plan } from '../plan';
import { readDefinition } from './definition';
import { parseTokens, readWithEachLexicon, type ReaderContext } from './parse';
import { readShare } from './share';

/** The built-in reader. It gives a plan only when one rule accounts for every word. */
export function readQuestion(question: string, context: ReaderContext): Plan {
  const readPlan = (text: string): Plan | null =>
    readWithEachLexicon(text, context, (tokens) => parseTokens(text, tokens, context));
  return (
    readDefinition(question) ??
    readShare(question, readPlan) ??
    readPlan(question) ??
    planOf('unclear')
  );
}
