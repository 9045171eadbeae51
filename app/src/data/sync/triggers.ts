import type { DataServices } from '../data-services';
import { EDITS_TOPIC } from '../store/outbox';
import type { Store } from '../store/store';
import type { Sync } from './sync';

/** Syncs now, after each save, and on each return to the network or the foreground. */
export function startSyncTriggers(
  sync: Sync,
  store: Store,
  { online, foreground }: Pick<DataServices, 'online' | 'foreground'>,
): (() => void)[] {
  const refreshOnReturn = (isBack: boolean): void => {
    if (isBack) void sync.refresh();
  };
  void sync.refresh();
  return [
    online.subscribe(refreshOnReturn),
    foreground.subscribe(refreshOnReturn),
    store.subscribe((topics) => {
      if (topics.has(EDITS_TOPIC)) void sync.run();
    }),
  ];
}
