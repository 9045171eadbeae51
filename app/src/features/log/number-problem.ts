import {
  possibleMeanings,
  type NumberProblem,
  type NumberRule,
} from '@dawnline/core/numbers/typed-number';
import { format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { NO_BREAK_SPACE } from '@/i18n/number-formats';

export function numberProblemMessage(
  reason: NumberProblem,
  rule: NumberRule,
  typed: string,
): string {
  const [unit = ''] = rule.units ?? [];
  const [decimal = '', thousands = ''] = reason === 'ambiguous' ? possibleMeanings(typed) : [];
  const min = format.number(rule.min);
  const max = (format.number(rule.max) + NO_BREAK_SPACE + unit).trim();
  const key = reason === 'wrongUnit' && !unit ? 'notANumber' : reason;
  return i18n.t(`log.numbers.${key}`, { min, max, unit, decimal, thousands });
}
