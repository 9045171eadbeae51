import { WEARABLE_NAMES, makerOf } from '@dawnline/core/sources/makers';
import { originName } from '@dawnline/core/sources/origin-name';
import { isWearableProvider, type Origin } from '@dawnline/core/sources/providers';
import type { Series } from '@dawnline/core/vitals/series';
import compact from 'lodash/compact.js';
import { i18n } from '@/i18n/i18n';

type Credited = Origin & { deviceModel?: string | null };

/** Joins short facts into one line, leaving out those that are absent. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return compact(facts).join(' · ');
}

/** The brand, with the device's model where its maker asks for that. */
export function creditOf(origin: Credited): string {
  return compact([originName(origin), origin.deviceModel]).join(' ');
}

/** Tells apart copies from one maker that came by different routes. */
export function creditWithRoute(origin: Credited): string {
  const { source } = origin;
  const name = creditOf(origin);
  if ((makerOf(origin) ?? source) === source) return name;
  const route = isWearableProvider(source) ? WEARABLE_NAMES[source] : i18n.t('origins.healthStore');
  return i18n.t('origins.via', { name, route });
}

/** Everything that sets one series apart from another. */
export function seriesLabel(series: Series): string {
  const { measure, waking } = series;
  return dotted(
    creditWithRoute(series),
    measure !== 'restingHr' && i18n.t(`origins.measures.${measure}`),
    waking && i18n.t('origins.waking'),
  );
}
