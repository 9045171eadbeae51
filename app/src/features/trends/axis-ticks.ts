import type { LocalDate } from '@dawnline/core/time/days';
import { scaleLinear } from 'd3-scale';
import { format } from '@/i18n/format';
import type { Tick } from '@/ui/charts/axes';

const MONTH_TICKS_FROM_DAYS = 180;
/** A label nearer an end is pushed inwards, against its neighbour. */
const CLEAR_END_DAYS = 30;

/** A chart's x is the index of its date. */
export function dateTicks(dates: readonly LocalDate[]): Tick[] {
  const last = dates.length - 1;
  if (dates.length >= MONTH_TICKS_FROM_DAYS) {
    return dates
      .flatMap((date, value) =>
        date.endsWith('-01') && Math.min(value, last - value) >= CLEAR_END_DAYS
          ? [{ value, label: format.date(date, 'monthShort') }]
          : [],
      )
      .filter((_, month) => month % 2 === 0);
  }
  return dates.flatMap((date, value) =>
    [0, Math.floor(last / 2), last].includes(value) ? [{ value, label: format.date(date) }] : [],
  );
}

export interface ValueAxis {
  yDomain: [number, number];
  yTicks: Tick[];
  yLabelWidth: number;
}

const TICK_COUNT = 3;
const CHARACTER_WIDTH = 6.5;

/** A round range that holds every value. Minutes are labelled in whole hours. */
export function valueAxis(values: readonly number[], inMinutes: boolean): ValueAxis {
  const step = inMinutes ? 60 : 1;
  const high = Math.max(TICK_COUNT, Math.max(...values) / step);
  // At least one whole unit a tick, also for a flat line.
  const low = Math.min(Math.min(...values) / step, high - TICK_COUNT);
  const scale = scaleLinear([low, high], [0, 1]).nice(TICK_COUNT * 2);
  const yTicks = scale.ticks(TICK_COUNT).map((tick) => ({
    value: tick * step,
    label: inMinutes ? format.quantity(tick, 'hours') : format.number(tick),
  }));
  const longest = Math.max(...yTicks.map(({ label }) => label.length));
  return {
    yDomain: [scale.invert(0) * step, scale.invert(1) * step],
    yTicks,
    yLabelWidth: longest * CHARACTER_WIDTH + 12,
  };
}
