import type { ChartBar, Outcome } from '@dawnline/core/records/assistant';
import { datesIn, type DateRange } from '@dawnline/core/time/days';
import type { Point, Source } from '../data/readings';
import type { Figures } from '../wording/figures';

/** What our code worked out, in our own plain sentences. */
export interface Finding {
  outcome: Outcome;
  /** A model may reword these, one for one. The first holds the figure asked for. */
  facts: string[];
  /** Always shown as written. */
  advice: string[];
  /** The small print, also shown as written. */
  notes: string[];
  sources: Source[];
  chart: ChartBar[];
}

export function finding(outcome: Outcome, parts: Partial<Finding>): Finding {
  return { facts: [], advice: [], notes: [], sources: [], chart: [], ...parts, outcome };
}

export function answered(parts: Partial<Finding>): Finding {
  return finding('answered', parts);
}

export function unavailable(...facts: string[]): Finding {
  return finding('unavailable', { facts });
}

/** One answer from several. The first chart stands for them all. */
export function joined(parts: readonly (Finding | null)[]): Finding {
  const present = parts.filter((part) => part !== null);
  const hasAnswer = present.some(({ outcome }) => outcome === 'answered');
  return finding(hasAnswer ? 'answered' : 'unavailable', {
    facts: present.flatMap(({ facts }) => facts),
    advice: present.flatMap(({ advice }) => advice),
    notes: [...new Set(present.flatMap(({ notes }) => notes))],
    sources: present.flatMap(({ sources }) => sources),
    chart: present.find(({ chart }) => chart.length > 0)?.chart ?? [],
  });
}

/** A bar a point, and a gap for each date without one. One value alone needs no chart. */
export function chartOf(
  { points, range }: { points: readonly Point[]; range: DateRange },
  figures: Figures,
  isMarked: (point: Point) => boolean = () => false,
): ChartBar[] {
  if (points.length < 2) return [];
  return datesIn(range).flatMap((date): ChartBar[] => {
    const bars = points
      .filter((point) => point.date === date)
      .map((point) => ({ ...point, label: figures.brief(point.value), marked: isMarked(point) }));
    return bars.length > 0 ? bars : [{ date, value: null, label: null, marked: false }];
  });
}
