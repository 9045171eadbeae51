import type { Instant } from '@dawnline/core/time/zones';
import type { Widget } from 'expo-widgets';
import type { GlanceSnapshot, GlanceSurface } from './snapshot';

type IosWidget = Pick<Widget<{ snapshot?: GlanceSnapshot }>, 'updateTimeline'>;

/** The entry at midnight has the widget drawn again, as out of date, with no help from the app. */
export function iosWidgetSurface(widget: IosWidget, now: () => Instant): GlanceSurface {
  return (snapshot) => {
    const sentAt = now();
    const times = sentAt < snapshot.expiresAt ? [sentAt, snapshot.expiresAt] : [sentAt];
    widget.updateTimeline(times.map((time) => ({ date: new Date(time), props: { snapshot } })));
  };
}
