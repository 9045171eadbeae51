import { planOf, type Plan } from '../plan';
import { MAX_WORDS } from './lexer';
import { wordsOf } from './normalise';
import { PHRASES } from './phrase-table';
import { rewriteWords } from './rewrites';
import { is } from './tokens';

const ASKS_MEANING =
  /^what (?:does|do) (?:the |my )?(.+?) (?:actually |even )?(?:mean|stand for|measure)$/;
const ASKS_DEFINITION =
  /^(?:(?:whats|what (?:even )?is|define|meaning of|explain(?! recovery| score))(?: an?)? (.+)|(?:can you )?(?:explain|tell me) what (.+) (?:is|means))$/;

/** "What is HRV?", "What does REM mean?". Null if the question asks for no definition. */
export function readDefinition(question: string): Plan | null {
  const words = wordsOf(question);
  if (words.length > MAX_WORDS) return null;
  const text = rewriteWords(words).join(' ');
  const meaningOf = ASKS_MEANING.exec(text)?.[1];
  const [, leading, embedded] = ASKS_DEFINITION.exec(text) ?? [];
  const [token, extra] = PHRASES.get(meaningOf ?? leading ?? embedded ?? '') ?? [];
  if (is(token, 'metric') && !extra) return planOf('define', { metric: token.value });
  // This "mean" is no average.
  return meaningOf ? planOf('unclear') : null;
}
