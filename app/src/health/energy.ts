import {
  DAY_MS,
  MINUTE_MS,
  addDays,
  datesIn,
  dayNumber,
  type DateRange,
  type LocalDate,
} from '@dawnline/core/time/days';
import { lengthOf, type Span } from '@dawnline/core/time/spans';
import { dateInZone, instantInZone, offsetInZone } from '@dawnline/core/time/zones';
import { batchOf, type Sample } from './samples';
import type { EnergyTotal, HealthSource } from './source';
import type { WindowRead } from './windows';

export interface Calendar {
  timeZone: string;
  /** The offsets at which dates were stored before. Travel does not move those days. */
  storedOffsets?: ReadonlyMap<LocalDate, number | null>;
}

interface Day extends Span {
  date: LocalDate;
  offsetMin: number;
}

interface Run extends Span {
  dayMs: number;
  days: Day[];
}

/** A date ends at midnight where it was stored. A gap before a stored date goes with that date. */
function endOf(date: LocalDate, { timeZone, storedOffsets }: Calendar): Omit<Day, 'start'> {
  const next = addDays(date, 1);
  const offsetHere = (on: LocalDate): number =>
    offsetInZone((dayNumber(on) + 0.5) * DAY_MS, timeZone);
  const known = storedOffsets?.has(date) ? date : next;
  const stored = storedOffsets?.get(known);
  return stored == null || stored === offsetHere(known)
    ? { date, offsetMin: offsetHere(date), end: instantInZone(next, 0, timeZone) }
    : { date, offsetMin: stored, end: midnightOf({ date: next, offsetMin: stored }) };
}

/** Each starts where the last ended, so a day of travel neither loses hours nor counts them twice. */
function daysOf(dates: DateRange, calendar: Calendar): Day[] {
  let start = endOf(addDays(dates.from, -1), calendar).end;
  return datesIn(dates).flatMap((date) => {
    const day = { ...endOf(date, calendar), start };
    if (day.end <= start) return [];
    start = day.end;
    return [day];
  });
}

/** Days that follow on and are equally long take one query. A clock change starts another. */
function runsOf(days: Day[]): Run[] {
  const runs: Run[] = [];
  for (const day of days) {
    const run = runs.at(-1);
    if (run?.end === day.start && run.dayMs === lengthOf(day)) {
      run.days.push(day);
      run.end = day.end;
    } else {
      runs.push({ start: day.start, end: day.end, dayMs: lengthOf(day), days: [day] });
    }
  }
  return runs;
}

function midnightOf({ date, offsetMin }: Pick<Day, 'date' | 'offsetMin'>): number {
  return dayNumber(date) * DAY_MS - offsetMin * MINUTE_MS;
}

function energySample({ writer, kcal }: EnergyTotal, day: Day): Sample {
  const { date, offsetMin } = day;
  return {
    kind: 'vitals',
    id: `${writer}:energy:${date}`,
    // A total does not say which device measured it.
    source: 'healthStore',
    writer,
    start: midnightOf(day),
    end: midnightOf(day) + DAY_MS,
    startZone: offsetMin,
    endZone: offsetMin,
    type: 'active_energy_kcal',
    method: 'daily',
    value: Math.round(kcal),
    writtenAt: null,
  };
}

/** Each writer's total for each day that begins in the span. */
export async function readEnergyDays(
  source: HealthSource,
  span: Span,
  calendar: Calendar,
): Promise<WindowRead | null> {
  const from = addDays(dateInZone(span.start - 1, calendar.timeZone), 1);
  const to = dateInZone(span.end - 1, calendar.timeZone);
  const days = daysOf({ from, to }, calendar);
  const samples: Sample[] = [];
  for (const run of runsOf(days)) {
    const totals = await source.readEnergy(run, run.dayMs / MINUTE_MS);
    if (!totals) return null;
    for (const total of totals) {
      const day = run.days[Math.floor((total.start - run.start) / run.dayMs)];
      if (day) samples.push(energySample(total, day));
    }
  }
  const midnights = days.map(midnightOf);
  return {
    ...batchOf(
      samples,
      ({ id }) => id,
      (sample) => sample,
    ),
    covered: { start: midnights[0] ?? 0, end: (midnights.at(-1) ?? 0) + 1 },
  };
}
