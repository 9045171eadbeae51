import type { SleepStage, StageSpan } from '@dawnline/core/records/sleep';
import { DAY_MS, MINUTE_MS } from '@dawnline/core/time/days';
import type { Span } from '@dawnline/core/time/spans';
import { minuteOfClockTime, minuteOfDayAt, type ClockTime } from '@dawnline/core/time/zones';
import sortBy from 'lodash/sortBy.js';

const STAGES: SleepStage[] = ['awake', 'rem', 'light', 'light', 'deep'];

/** Each key is the wall-clock time at which a stage begins, the first one cut down to the minute. */
export function hypnogramStages(
  hypnogram: Record<ClockTime, number>,
  night: Span,
  startOffsetMin: number,
): StageSpan[] {
  const firstMinute = night.start - (night.start % MINUTE_MS);
  const startOfClock = minuteOfDayAt(night.start, startOffsetMin);
  const changes = Object.entries(hypnogram).map(([time, code]) => ({
    stage: STAGES[code] ?? 'unstaged',
    start: firstMinute + (((minuteOfClockTime(time) - startOfClock) * MINUTE_MS + DAY_MS) % DAY_MS),
  }));
  return sortBy(changes, 'start').map((change, index, ordered) => ({
    ...change,
    end: ordered[index + 1]?.start ?? night.end,
  }));
}
