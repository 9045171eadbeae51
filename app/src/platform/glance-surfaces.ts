import * as androidWidgets from 'react-native-android-widget';
import type { DataServices } from '@/data/data-services';
import { androidWidgetSurface } from '@/glance/android-widget';
import type { GlanceSurface } from '@/glance/snapshot';
import { secrets } from './secrets';

/** Android's. iOS takes the file beside this one. */
export function glanceSurfaces(clock: Pick<DataServices, 'now' | 'timeZone'>): GlanceSurface[] {
  return [androidWidgetSurface(androidWidgets, { ...clock, secrets })];
}
