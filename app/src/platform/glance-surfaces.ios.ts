import { createWidget } from 'expo-widgets';
import * as watchLink from 'react-native-watch-connectivity';
import type { DataServices } from '@/data/data-services';
import { iosWidgetSurface } from '@/glance/ios-widget';
import { iosWidgetLayout } from '@/glance/ios-widget-layout';
import { WIDGET_NAME, type GlanceSurface } from '@/glance/snapshot';
import { watchSurface } from '@/glance/watch';

export function glanceSurfaces({ now }: Pick<DataServices, 'now'>): GlanceSurface[] {
  return [
    iosWidgetSurface(createWidget(WIDGET_NAME, iosWidgetLayout), now),
    watchSurface(watchLink),
  ];
}
