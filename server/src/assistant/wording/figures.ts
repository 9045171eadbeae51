import type { Settings } from '@dawnline/core/records/settings';
import { clockTimeOfMinute } from '@dawnline/core/time/zones';
import round from 'lodash/round.js';
import { METRICS } from '../data/metrics';
import type { Metric, Plan } from '../plan';

/** Each unit that a question can ask for, by the stored unit it stands in for. */
export const OTHER_UNITS = {
  hours: { replaces: 'min', size: 60, symbol: 'hours' },
  km: { replaces: 'km', size: 1, symbol: 'km' },
  miles: { replaces: 'km', size: 1.609344, symbol: 'mi' },
  metres: { replaces: 'km', size: 0.001, symbol: 'm' },
} as const;

export function hoursAndMinutes(minutes: number): string {
  const whole = Math.round(minutes);
  if (whole < 60) return `${whole} min`;
  return `${Math.floor(whole / 60)} h${whole % 60 ? ` ${whole % 60} min` : ''}`;
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function listed(items: readonly string[]): string {
  return new Intl.ListFormat('en-GB').format(items);
}

export interface Figures {
  /** To two decimals, for the figure that was asked for. */
  exact: (value: number) => string;
  /** As the app's cards show it. */
  brief: (value: number) => string;
  /** For a limit or a yardstick: exact, but a length of time in hours and minutes alone. */
  plain: (value: number) => string;
  /** "3.2 ms higher", or null when the two read the same. */
  change: (value: number, reference: number) => string | null;
}

export function figuresFor(
  { metric, unit: asked = null }: { metric: Metric; unit?: Plan['unit'] },
  { units }: Pick<Settings, 'units'>,
): Figures {
  const { unit, adds } = METRICS[metric];
  const { size, symbol } = [asked, units === 'imperial' ? ('miles' as const) : null]
    .map((name) => name && OTHER_UNITS[name])
    .find((other) => other?.replaces === unit) ?? { size: 1, symbol: unit };
  const withUnit = (shown: number): string =>
    ['%', ''].includes(symbol) ? `${shown}${symbol}` : `${shown} ${symbol}`;

  if (unit === 'clock') {
    const clock = (value: number): string => clockTimeOfMinute(Math.round(value));
    const change: Figures['change'] = (value, reference) => {
      const minutes = Math.round(value) - Math.round(reference);
      return minutes ? `${Math.abs(minutes)} min ${minutes > 0 ? 'later' : 'earlier'}` : null;
    };
    return { exact: clock, brief: clock, plain: clock, change };
  }
  return {
    exact: (value) => {
      const text = withUnit(round(value / size, 2));
      return unit === 'min' && value > 90 ? `${text} (${hoursAndMinutes(value)})` : text;
    },
    brief: (value) =>
      unit === 'min'
        ? hoursAndMinutes(value)
        : withUnit(round(value / size, unit === 'km' ? 2 : 0)),
    plain: (value) => (unit === 'min' ? hoursAndMinutes(value) : withUnit(round(value / size, 2))),
    change: (value, reference) => {
      // From the rounded figures, so that the three add up on the page.
      const difference = round(round(value / size, 2) - round(reference / size, 2), 2);
      if (difference === 0) return null;
      const [up, down] = adds && unit ? ['more', 'less'] : ['higher', 'lower'];
      return `${withUnit(Math.abs(difference))} ${difference > 0 ? up : down}`;
    },
  };
}
