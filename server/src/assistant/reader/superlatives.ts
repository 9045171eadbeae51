import type { Metric } from '../plan';
import type { Unread } from './tokens';

/** The metric of a superlative that names none: "my longest run", "my best night". */
export function inferRankedMetric(unread: Unread, isWorkout: boolean): Metric | null {
  if (!isWorkout) {
    const ranksNights = unread.has('stat', 'best', 'worst', 'longest', 'shortest', 'top');
    return ranksNights && unread.has('cue', 'night') ? 'sleep' : null;
  }
  if (unread.has('stat', 'hardest', 'easiest')) return 'workoutLoad';
  if (unread.has('stat', 'fastest', 'slowest')) return 'workoutPace';
  return unread.has('stat', 'longest', 'shortest') ? 'workoutDuration' : null;
}
