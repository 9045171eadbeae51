import type { Settings } from '@dawnline/core/records/settings';
import memoize from 'lodash/memoize.js';
import round from 'lodash/round.js';
import type { units } from './en/common';
import { i18n } from './i18n';

export const NO_BREAK_SPACE = '\u00a0';
const KM_PER_MILE = 1.609344;

type Unit = keyof typeof units;

export interface ValuePart {
  value: string;
  unit?: string;
}

export interface NumberFormats {
  /** `digits` is the most decimals to show. */
  number: (value: number, digits?: number) => string;
  signed: (value: number, digits?: number) => string;
  twoDigits: (value: number) => string;
  percent: (fraction: number) => string;
  quantity: (value: number, unit: Unit, digits?: number) => string;
  quantityParts: (value: number, unit: Unit, digits?: number) => ValuePart[];
  duration: (minutes: number) => string;
  durationParts: (minutes: number) => ValuePart[];
  distance: (km: number, system: Settings['units']) => string;
  distanceParts: (km: number, system: Settings['units']) => ValuePart[];
}

/** Kilometres or miles. */
export function distanceIn(system: Settings['units'], km: number): number {
  return system === 'metric' ? km : km / KM_PER_MILE;
}

export function unbroken(parts: ValuePart[]): string {
  return parts.flatMap(({ value, unit }) => [value, unit]).join(NO_BREAK_SPACE);
}

export function numberFormats(locale: string): NumberFormats {
  const decimals = memoize(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const percent = new Intl.NumberFormat(locale, { style: 'percent' });
  const padded = new Intl.NumberFormat(locale, { minimumIntegerDigits: 2 });

  // Adding 0 turns −0, which would print with its sign, into 0.
  const number = (value: number, digits = 0): string =>
    decimals(digits).format(round(value, digits) + 0);

  const quantityParts: NumberFormats['quantityParts'] = (value, unit, digits) => [
    { value: number(value, digits), unit: i18n.t(`units.${unit}`) },
  ];

  const durationParts: NumberFormats['durationParts'] = (exactMinutes) => {
    const hours = Math.floor(Math.round(exactMinutes) / 60);
    const minutes = Math.round(exactMinutes) % 60;
    return [
      ...(hours > 0 ? quantityParts(hours, 'hours') : []),
      ...(minutes > 0 || hours === 0 ? quantityParts(minutes, 'minutes') : []),
    ];
  };

  const distanceParts: NumberFormats['distanceParts'] = (km, system) => {
    const distance = distanceIn(system, km);
    return quantityParts(distance, system === 'metric' ? 'km' : 'mi', distance < 10 ? 2 : 1);
  };

  return {
    number,
    signed: (value, digits = 0) => {
      const size = round(Math.abs(value), digits);
      return size === 0 ? number(0) : (value < 0 ? '−' : '+') + number(size, digits);
    },
    twoDigits: (value) => padded.format(value),
    percent: (fraction) => percent.format(fraction),
    quantity: (value, unit, digits) => unbroken(quantityParts(value, unit, digits)),
    quantityParts,
    duration: (minutes) => unbroken(durationParts(minutes)),
    durationParts,
    distance: (km, system) => unbroken(distanceParts(km, system)),
    distanceParts,
  };
}
