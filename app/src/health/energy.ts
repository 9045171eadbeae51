import {
  DAY_MS,
  MINUTE_MS,
  addDays,
  datesIn,
  dayNumber,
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

function dayOf(date: LocalDate, { timeZone, storedOffsets }: Calendar): Day {
  const start = instantInZone(date, 0, timeZone);
  const offsetHere = offsetInZone(start, timeZone);
  const offsetMin = storedOffsets?.get(date) ?? offsetHere;
  if (offsetMin === offsetHere) {
    return { date, offsetMin, start, end: instantInZone(addDays(date, 1), 0, timeZone) };
  }
  const startThere = dayNumber(date) * DAY_MS - offsetMin * MINUTE_MS;
  return { date, offsetMin, start: startThere, end: startThere + DAY_MS };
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

function energySample({ writer, kcal }: EnergyTotal, { date, start, end, offsetMin }: Day): Sample {
  return {
    kind: 'vitals',
    id: `${writer}:energy:${date}`,
    // A total does not say which device measured it.
    source: 'healthStore',
    writer,
    start,
    end,
    startZone: offsetMin,
    endZone: offsetMin,
    type: 'active_energy_kcal',
    method: 'daily',
    value: Math.round(kcal),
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
  const days = datesIn({ from, to }).map((date) => dayOf(date, calendar));
  const samples: Sample[] = [];
  for (const run of runsOf(days)) {
    const totals = await source.readEnergy(run, run.dayMs / MINUTE_MS);
    if (!totals) return null;
    for (const total of totals) {
      const day = run.days[Math.floor((total.start - run.start) / run.dayMs)];
      if (day) samples.push(energySample(total, day));
    }
  }
  return {
    ...batchOf(
      samples,
      ({ id }) => id,
      (sample) => sample,
    ),
    covered: { start: days[0]?.start ?? 0, end: (days.at(-1)?.start ?? 0) + 1 },
  };
}
