import { planOf, type Plan } from '../plan';
import { MAX_WORDS } from './lexer';
import { normaliseWords } from './normalise';
import { PHRASES } from './phrase-table';
import { rewriteWords } from './rewrites';
import { is } from './tokens';

const ASKS_MEANING =
  /^what (?:does|do) (?:the |my )?(.+?) (?:actually |even )?(?:mean|stand for|measure)$/;
const ASKS_DEFINITION =
  /^(?:(?:whats|what (?:even )?is|define|meaning of|explain(?! recovery| score))(?: an?)? (.+)|(?:can you )?(?:explain|tell me) what (.+) (?:is|means))$/;

/** "What is HRV?", "What does REM mean?". Null if the question asks for no definition. */
export function readDefinition(question: string): Plan | null {
  const words = normaliseWords(question);
  if (words.length > MAX_WORDS) return null;
  const text = rewriteWords(words).join(' ');
  const meaningTerm = ASKS_MEANING.exec(text)?.[1];
  const [, leadingTerm, embeddedTerm] = ASKS_DEFINITION.exec(text) ?? [];
  const [token, extraToken] = PHRASES.get(meaningTerm ?? leadingTerm ?? embeddedTerm ?? '') ?? [];
  if (is(token, 'metric') && !extraToken) return planOf('define', { metric: token.value });
  // `unclear` keeps later rules from parsing the verb "mean" as the statistic.
  return meaningTerm ? planOf('unclear') : null;
}
