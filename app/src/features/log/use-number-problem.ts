import type { NumberProblem, NumberRule } from '@dawnline/core/numbers/typed-number';
import { useTranslation } from 'react-i18next';
import { format } from '@/i18n/format';
import { NO_BREAK_SPACE } from '@/i18n/number-formats';

/** Words why a typed number was refused. */
export function useNumberProblem(): (reason: NumberProblem, rule: NumberRule) => string {
  const { t } = useTranslation();
  return (reason, { min, max, units = [] }) => {
    const [unit = ''] = units;
    const limits = {
      min: format.number(min),
      max: [format.number(max), ...units.slice(0, 1)].join(NO_BREAK_SPACE),
    };
    const key = reason === 'wrongUnit' && !unit ? 'notANumber' : reason;
    return t(`log.numbers.${key}`, { ...limits, unit });
  };
}
