import type { Settings } from '@dawnline/core/records/settings';
import { clockTimeOfMinute } from '@dawnline/core/time/zones';
import round from 'lodash/round.js';
import { METRICS, type Unit } from '../data/metrics';
import type { Metric, Plan, Stat } from '../plan';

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
  const pluralSuffix = noun.endsWith('ch') ? 'es' : 's';
  return `${count} ${noun}${count === 1 ? '' : pluralSuffix}`;
}

export function listed(items: readonly string[]): string {
  return new Intl.ListFormat('en-GB').format(items);
}

export interface Figures {
  /** To two decimals, for the figure that was asked for. */
  exact: (value: number) => string;
  /** As the app's cards show it. */
  brief: (value: number) => string;
  /** For a limit or a reference value: like `exact`, but a duration only in hours and minutes. */
  plain: (value: number) => string;
  /** "3.2 ms higher", or null when the two read the same. */
  change: (value: number, reference: number) => string | null;
}

const SPREAD_STATS: (Stat | null)[] = ['sd', 'range', 'iqr', 'slope'];

function getResultUnit(metric: Metric, stat: Stat | null): Unit {
  if (stat === 'cv') return '%';
  if (stat === 'variance') return '';
  const { unit } = METRICS[metric];
  return unit === 'clock' && SPREAD_STATS.includes(stat) ? 'min' : unit;
}

interface DisplayUnit {
  /** In stored units. For a pace, this is the size of its distance unit. */
  size: number;
  symbol: string;
}

function getDisplayUnit(
  unit: Unit,
  requested: Plan['unit'],
  system: Settings['units'],
): DisplayUnit {
  const storedUnit = unit === 'min/km' ? 'km' : unit;
  const requestedUnit = requested && requested !== 'percent' ? OTHER_UNITS[requested] : null;
  if (requestedUnit?.replaces === storedUnit) return requestedUnit;
  if (storedUnit === 'km') return system === 'imperial' ? OTHER_UNITS.miles : OTHER_UNITS.km;
  return { size: 1, symbol: unit };
}

/** The square of the display unit. A pace has its distance in the denominator. */
function getVarianceUnit(
  unit: Unit,
  requested: Plan['unit'],
  system: Settings['units'],
): DisplayUnit {
  const { size } = getDisplayUnit(unit, requested, system);
  return { size: size ** (unit === 'min/km' ? -2 : 2), symbol: '' };
}

function createPaceFigures({ size, symbol }: DisplayUnit): Figures {
  const toSeconds = (minutesPerKm: number): number => Math.round(minutesPerKm * size * 60);
  const formatSeconds = (seconds: number): string =>
    `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')} min/${symbol}`;
  const formatPace = (value: number): string =>
    (value < 0 ? '-' : '') + formatSeconds(toSeconds(Math.abs(value)));
  const describeChange: Figures['change'] = (value, reference) => {
    const seconds = toSeconds(value) - toSeconds(reference);
    return seconds
      ? `${formatSeconds(Math.abs(seconds))} ${seconds > 0 ? 'slower' : 'faster'}`
      : null;
  };
  return { exact: formatPace, brief: formatPace, plain: formatPace, change: describeChange };
}

export function figuresFor(
  {
    metric,
    stat = null,
    unit: requestedUnit = null,
  }: { metric: Metric } & Partial<Pick<Plan, 'stat' | 'unit'>>,
  { units }: Pick<Settings, 'units'>,
): Figures {
  const { adds } = METRICS[metric];
  const unit = getResultUnit(metric, stat);
  const { size, symbol } =
    stat === 'variance'
      ? getVarianceUnit(METRICS[metric].unit, requestedUnit, units)
      : getDisplayUnit(unit, requestedUnit, units);
  if (unit === 'min/km') return createPaceFigures({ size, symbol });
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
