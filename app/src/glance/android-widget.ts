import type { JSX } from 'react';
import type * as Library from 'react-native-android-widget';
import type { DataServices } from '@/data/data-services';
import { androidWidgetLayout } from './android-widget-layout';
import { WIDGET_NAME, faceAt, type GlanceSnapshot, type GlanceSurface } from './snapshot';
import { signedOutSnapshot } from './take-snapshot';

const KEY = 'dawnline.glance';

type AndroidWidgets = Pick<typeof Library, 'registerWidgetTaskHandler' | 'requestWidgetUpdate'>;

/** Android also asks for a drawing when the widget is added or resized, and every half hour. */
export function androidWidgetSurface(
  { registerWidgetTaskHandler, requestWidgetUpdate }: AndroidWidgets,
  { secrets, now, timeZone }: Pick<DataServices, 'secrets' | 'now' | 'timeZone'>,
): GlanceSurface {
  const draw = (snapshot: GlanceSnapshot, widget: Library.WidgetInfo): JSX.Element =>
    androidWidgetLayout(snapshot, faceAt(snapshot, now(), timeZone()), widget);

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const stored = await secrets.get(KEY);
    const snapshot = stored ? (JSON.parse(stored) as GlanceSnapshot) : signedOutSnapshot();
    renderWidget(draw(snapshot, widgetInfo));
  });

  return async (snapshot) => {
    await secrets.set(KEY, JSON.stringify(snapshot));
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widget) => draw(snapshot, widget),
    });
  };
}
