import type { WorkoutType } from '@dawnline/core/records/workout';
import { MINUTE_MS, dayNumber, type LocalDate } from '@dawnline/core/time/days';
import { instantInZone, offsetInZone, type Instant } from '@dawnline/core/time/zones';
import { chanceFor } from './chance';
import { weekdayOf } from './habits';

export interface DemoWorkout {
  type: WorkoutType;
  start: Instant;
  end: Instant;
  offsetMin: number;
  durationMin: number;
  distanceKm: number | null;
  avgHr: number;
  maxHr: number;
  kcal: number;
}

interface Planned {
  type: WorkoutType;
  hour: number;
  minutes: number;
  heartRate: number;
  kmPerHour?: number;
}

const WEEK_PLAN: (Planned | null)[] = [
  { type: 'run', hour: 10, minutes: 85, heartRate: 146, kmPerHour: 10.6 },
  null,
  { type: 'run', hour: 18, minutes: 48, heartRate: 161, kmPerHour: 12.2 },
  { type: 'strength', hour: 12, minutes: 50, heartRate: 118 },
  { type: 'run', hour: 18, minutes: 42, heartRate: 141, kmPerHour: 10.4 },
  { type: 'swim', hour: 17, minutes: 38, heartRate: 132, kmPerHour: 2.6 },
  { type: 'ride', hour: 10, minutes: 110, heartRate: 134, kmPerHour: 27 },
];

export function demoWorkout(date: LocalDate, timeZone: string): DemoWorkout | null {
  const chance = chanceFor('workout', date);
  const planned = WEEK_PLAN[weekdayOf(date)];
  if (!planned || chance.happens(0.15)) return null;
  const trainingBlock = 1 + 0.2 * Math.sin(dayNumber(date) / 6.5);
  const durationMin = Math.round(planned.minutes * trainingBlock * chance.between(0.85, 1.15));
  const start = instantInZone(
    date,
    planned.hour * 60 + Math.round(chance.between(0, 45)),
    timeZone,
  );
  const avgHr = Math.round(chance.normal(planned.heartRate, 4));
  const kmPerHour = planned.kmPerHour && planned.kmPerHour * chance.between(0.95, 1.05);
  return {
    type: planned.type,
    start,
    end: start + durationMin * MINUTE_MS,
    offsetMin: offsetInZone(start, timeZone),
    durationMin,
    distanceKm: kmPerHour ? Math.round((kmPerHour * durationMin) / 0.6) / 100 : null,
    avgHr,
    maxHr: avgHr + Math.round(chance.between(14, 26)),
    kcal: Math.round(durationMin * (avgHr - 55) * 0.12),
  };
}
