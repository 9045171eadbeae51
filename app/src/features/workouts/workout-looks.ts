import type { MergedWorkout, WorkoutCopy } from '@dawnline/core/load/merge-workouts';
import type { Settings } from '@dawnline/core/records/settings';
import type { WorkoutType } from '@dawnline/core/records/workout';
import { format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { distanceIn, type ValuePart } from '@/i18n/number-formats';
import type { IconName } from '@/ui/icon';
import type { Stat } from '@/ui/stat-tiles';

export const WORKOUT_ICONS: Record<WorkoutType, IconName> = {
  run: 'mci:run',
  treadmill: 'mci:run-fast',
  walk: 'mci:walk',
  hike: 'mci:hiking',
  ride: 'mci:bike',
  indoorRide: 'mci:bike-fast',
  swim: 'mci:swim',
  row: 'mci:rowing',
  paddle: 'mci:kayaking',
  strength: 'mci:dumbbell',
  hiit: 'zap',
  cardio: 'heart',
  elliptical: 'repeat',
  yoga: 'mci:yoga',
  ski: 'mci:ski',
  climb: 'mci:carabiner',
  racket: 'mci:tennis',
  team: 'users',
  multisport: 'layers',
  other: 'activity',
};

const ON_FOOT: readonly WorkoutType[] = ['run', 'treadmill', 'walk', 'hike'];
const IN_PLACE: readonly WorkoutType[] = ['strength', 'hiit', 'cardio', 'yoga', 'climb', 'racket'];

/** Beside a distance, a bare "45 m" would read as metres. */
export function activeTimeParts(minutes: number): ValuePart[] {
  return Math.round(minutes) < 60
    ? format.quantityParts(minutes, 'min')
    : format.durationParts(minutes);
}

function tempo({ type, durationMin }: WorkoutCopy, km: number, units: Settings['units']): Stat {
  const distance = distanceIn(units, km);
  if (!ON_FOOT.includes(type)) {
    const parts = format.quantityParts(
      (distance / durationMin) * 60,
      units === 'metric' ? 'kmh' : 'mph',
      1,
    );
    return { label: i18n.t('workouts.stats.speed'), parts };
  }
  const seconds = Math.round((durationMin * 60) / distance);
  const value = `${format.number(Math.floor(seconds / 60))}:${format.twoDigits(seconds % 60)}`;
  const unit = i18n.t(units === 'metric' ? 'units.perKm' : 'units.perMi');
  return { label: i18n.t('workouts.stats.pace'), parts: [{ value, unit }] };
}

function distanceStats(workout: WorkoutCopy, units: Settings['units']): Stat[] {
  const { type, distanceKm } = workout;
  const label = i18n.t('workouts.stats.distance');
  if (!distanceKm) return IN_PLACE.includes(type) ? [] : [{ label, parts: null }];
  return [
    { label, parts: format.distanceParts(distanceKm, units) },
    tempo(workout, distanceKm, units),
  ];
}

/** Sources write 0 for what they did not measure, so 0 shows as missing. */
export function workoutStats(workout: MergedWorkout, units: Settings['units']): Stat[] {
  const measured = (field: 'avgHr' | 'maxHr' | 'kcal', unit: 'bpm' | 'kcal'): Stat => {
    const value = workout[field];
    return {
      label: i18n.t(`workouts.stats.${field}`),
      parts: value ? format.quantityParts(value, unit) : null,
    };
  };
  return [
    ...distanceStats(workout, units),
    measured('avgHr', 'bpm'),
    measured('maxHr', 'bpm'),
    measured('kcal', 'kcal'),
    { label: i18n.t('metrics.load'), parts: [{ value: format.number(workout.load) }] },
  ];
}
