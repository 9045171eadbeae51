import type { SleepStage } from '@dawnline/core/records/sleep';
import type { Instant } from '@dawnline/core/time/zones';
import type { Sample } from '../samples';

type Fields = Record<string, unknown>;
type Times = [start: number, end: number, stages?: [SleepStage, start: number, end: number][]];

/** Samples of one kind, in a form that is small and quick to write. */
interface Packed {
  /** Times count from here. */
  origin: Instant;
  times: Times[];
  /** The values of each other field. One that all samples share is listed once. */
  columns: [field: string, values: unknown[]][];
}

const TIME_FIELDS = ['start', 'end', 'stages'];

function timesOf(sample: Sample, origin: Instant): Times {
  const from = sample.start - origin;
  const to = sample.end - origin;
  if (sample.kind !== 'sleep') return [from, to];
  return [
    from,
    to,
    sample.stages.map(({ stage, start, end }) => [stage, start - origin, end - origin]),
  ];
}

function columnOf(rows: readonly Fields[], field: string): unknown[] {
  const first = rows[0]?.[field];
  return rows.every((row) => row[field] === first) ? [first] : rows.map((row) => row[field]);
}

export function packSamples(samples: readonly Sample[]): string {
  const origin = samples[0]?.start ?? 0;
  return JSON.stringify({
    origin,
    times: samples.map((sample) => timesOf(sample, origin)),
    columns: Object.keys(samples[0] ?? {})
      .filter((field) => !TIME_FIELDS.includes(field))
      .map((field) => [field, columnOf(samples, field)]),
  } satisfies Packed);
}

export function unpackSamples(json: string): Sample[] {
  const { origin, times, columns } = JSON.parse(json) as Packed;
  return times.map(([from, to, stages], index) => {
    const row: Fields = { start: origin + from, end: origin + to };
    if (stages) {
      row.stages = stages.map(([stage, start, end]) => ({
        stage,
        start: origin + start,
        end: origin + end,
      }));
    }
    for (const [field, values] of columns) row[field] = values[values.length > 1 ? index : 0];
    return row as Sample;
  });
}
