import { create } from 'zustand';
import type { DataServices } from '@/data/data-services';
import { androidWidgetSurface } from '@/glance/android-widget';
import { iosWidgetSurface } from '@/glance/ios-widget';
import type { GlanceSnapshot, GlanceSurface } from '@/glance/snapshot';
import { watchSurface } from '@/glance/watch';

export interface Delivery {
  snapshot: GlanceSnapshot;
  sentAt: number;
}

/** What each surface was last sent, by its name. */
export const useDeliveries = create<Record<string, Delivery>>(() => ({}));

/** The real publishers, over native modules that only keep what they are given. */
export function recordedSurfaces(clock: Pick<DataServices, 'now' | 'timeZone'>): GlanceSurface[] {
  function record(name: string, json: string): void {
    const snapshot = JSON.parse(json) as GlanceSnapshot;
    useDeliveries.setState({ [name]: { snapshot, sentAt: clock.now() } });
  }

  const androidStorage: DataServices['secrets'] = {
    get: () => Promise.resolve(null),
    set: (_key, json) => Promise.resolve(record('Android widget', json)),
  };
  return [
    iosWidgetSurface(
      { updateTimeline: ([first]) => record('iOS widgets', JSON.stringify(first?.props.snapshot)) },
      clock.now,
    ),
    androidWidgetSurface(
      { registerWidgetTaskHandler: () => undefined, requestWidgetUpdate: () => Promise.resolve() },
      { ...clock, secrets: androidStorage },
    ),
    watchSurface({
      updateApplicationContext: ({ snapshot }) => record('Apple Watch', snapshot),
      watchEvents: { on: () => undefined },
    }),
  ];
}
