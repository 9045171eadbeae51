import type { Notice, SourceConnection } from '@dawnline/core/records/connection';
import type { Draft } from '@dawnline/core/records/fields';
import { WEARABLE_NAMES } from '@dawnline/core/sources/makers';
import type { SourceMetric } from '@dawnline/core/sources/providers';
import difference from 'lodash/difference.js';
import type { Supply, Wearable } from '../provider/wearable';
import { WEARABLES } from '../registry';
import type { Grant } from '../tables';
import { daysIn } from './planning';
import type { SyncState } from './sync-state';

export function isGranted({ scope }: Supply, scopes: string[]): boolean {
  return !scope || scopes.includes(scope);
}

/** Under these scopes, or with everything granted. */
export function metricsOf({ feeds, pushes }: Wearable, scopes?: string[]): SourceMetric[] {
  return (pushes?.supplies ?? feeds)
    .filter((supply) => !scopes || isGranted(supply, scopes))
    .flatMap(({ metrics }) => metrics);
}

function sharingNotice(
  wearable: Wearable,
  metrics: SourceMetric[],
  { scopes }: SyncState,
): Notice | null {
  if (metrics.length === 0) return 'nothingShared';
  if (metrics.length < metricsOf(wearable).length) return 'partlyShared';
  const { pushes } = wearable;
  return pushes && !scopes.includes(pushes.historyScope) ? 'historyNotShared' : null;
}

function progressOf({ isReading, daysRead, unread, promised }: SyncState): number | null {
  if (isReading) return daysRead / (daysRead + daysIn(unread) || 1);
  return promised && 1 / (1 + promised.metrics.length);
}

/** All that the app learns of a grant. */
export function connectionOf({
  provider,
  sealedTokens,
  state,
}: Pick<Grant, 'provider' | 'sealedTokens' | 'state'>): Draft<SourceConnection> {
  const wearable = WEARABLES[provider];
  const notConnected: Draft<SourceConnection> = {
    id: provider,
    provider,
    deviceId: null,
    status: 'notConnected',
    metrics: [],
    lastSyncAt: state.lastSyncAt,
    progress: null,
    reason: null,
    accessEndedAt: null,
    errorMessage: null,
  };
  const metrics = difference(metricsOf(wearable, state.scopes), state.refused);
  if (state.endedAt !== null) {
    return {
      ...notConnected,
      status: 'error',
      metrics,
      reason: state.fault,
      accessEndedAt: state.endedAt,
      errorMessage: `Access to ${WEARABLE_NAMES[provider]} has ended. Reconnect to resume.`,
    };
  }
  if (!sealedTokens) return notConnected;
  return {
    ...notConnected,
    status: metrics.length > 0 ? 'connected' : 'denied',
    metrics,
    progress: progressOf(state),
    reason: state.fault ?? sharingNotice(wearable, metrics, state) ?? state.notice,
  };
}
