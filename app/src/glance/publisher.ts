import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import pLimit from 'p-limit';
import type { Session } from '@/data/session/session';
import { todayOn, watchToday } from '@/data/today';
import type { Services } from '@/services';
import type { GlanceSnapshot, GlanceSurface } from './snapshot';
import { signedOutSnapshot, snapshotOf } from './take-snapshot';

/** Keeps every surface in step with today's summary. The result resolves once they all are. */
export function startPublishing(services: Services, session: Session): () => Promise<void> {
  const inTurn = pLimit(1);
  const shown = new Map<GlanceSurface, GlanceSnapshot>();
  let stops: (() => void)[] = [];

  async function takeSnapshot(): Promise<GlanceSnapshot> {
    const today = todayOn(services);
    const { account } = session.state.getState();
    const [summary] = (await account?.store.summaries({ from: today, to: today })) ?? [];
    return summary ? snapshotOf(summary, services.timeZone()) : signedOutSnapshot();
  }

  // The systems ration redraws, so a surface is sent only what it does not have.
  async function send(surface: GlanceSurface, snapshot: GlanceSnapshot): Promise<void> {
    if (isEqual(shown.get(surface), snapshot)) return;
    await surface(snapshot);
    shown.set(surface, snapshot);
  }

  // Whatever fails here is tried again with the next sync.
  const publish = (): Promise<void> =>
    inTurn(async () => {
      const snapshot = await takeSnapshot();
      await Promise.allSettled(services.glanceSurfaces.map((surface) => send(surface, snapshot)));
    }).catch(noop);
  const onChange = (): void => void publish();

  session.state.subscribe(({ account, status }, previous) => {
    if (account === previous.account && status === previous.status) return;
    for (const stop of stops) stop();
    stops = account
      ? [
          account.store.subscribe(onChange),
          account.sync.status.subscribe(onChange),
          watchToday(services, onChange),
        ]
      : [];
    onChange();
  });
  return publish;
}
