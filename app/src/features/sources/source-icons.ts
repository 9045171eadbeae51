import type { Provider } from '@dawnline/core/sources/providers';
import type { IconName } from '@/ui/icon';

export const SOURCE_ICONS: Record<Provider, IconName> = {
  healthStore: 'heart',
  watch: 'watch',
  oura: 'circle',
  garmin: 'watch',
  polar: 'watch',
  withings: 'moon',
  suunto: 'watch',
  wahoo: 'activity',
  intervals: 'link',
};
