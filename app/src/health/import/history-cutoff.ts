import { DAY_MS, HOUR_MS } from '@dawnline/core/time/days';
import mapValues from 'lodash/mapValues.js';
import type { ImportContext } from './context';
import { readableStreams, type HealthState } from './state';

/** Health Connect's history cutoff is this long before the first grant. */
const DEFAULT_HISTORY_MS = 30 * DAY_MS;

/** Covers the delay between the grant and `grantedAt`, and the interval between two samples. */
const CUTOFF_TOLERANCE_MS = HOUR_MS;

/** A night, energy total or workout this soon after a cutoff can lack samples from before it. */
export const CUTOFF_MARGIN_MS = DAY_MS;

async function getHistoryAccess(
  { source, now }: ImportContext,
  state: HealthState,
): Promise<Pick<HealthState, 'access' | 'completeFrom'>> {
  const { access, grantedAt } = state;
  if (!source.getOldestSampleStart) {
    return { access, completeFrom: Math.max(...Object.values(access)) };
  }
  const oldestStart = (await source.getOldestSampleStart(readableStreams(state), now())) ?? now();
  const expectedCutoff = grantedAt - DEFAULT_HISTORY_MS;
  // Any other oldestStart may be the true start of the user's data, which must be imported.
  const isTruncated = Math.abs(oldestStart - expectedCutoff) <= CUTOFF_TOLERANCE_MS;
  return {
    access: isTruncated ? mapValues(access, () => expectedCutoff + CUTOFF_MARGIN_MS) : access,
    completeFrom: Math.min(oldestStart, now() - DEFAULT_HISTORY_MS),
  };
}

/** Updates the cutoff in `state`, and resumes the history import if older samples became readable. */
export async function updateHistoryCutoff(
  context: ImportContext,
  state: HealthState,
): Promise<void> {
  if (state.status === 'checking' || state.status === 'denied') state.grantedAt = context.now();
  const { access, completeFrom } = await getHistoryAccess(context, state);
  if (completeFrom < state.completeFrom) {
    for (const progress of Object.values(state.places)) {
      progress.reached = Math.max(progress.reached, state.completeFrom + CUTOFF_MARGIN_MS);
    }
  }
  state.access = access;
  state.completeFrom = completeFrom;
}
