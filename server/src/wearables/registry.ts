import type { WearableProvider } from '@dawnline/core/sources/providers';
import { garmin } from './garmin/garmin';
import { intervals } from './intervals/intervals';
import { oura } from './oura/oura';
import { polar } from './polar/polar';
import type { Wearable } from './provider/wearable';
import { suunto } from './suunto/suunto';
import { wahoo } from './wahoo/wahoo';
import { withings } from './withings/withings';

export const WEARABLES: Record<WearableProvider, Wearable> = {
  oura,
  garmin,
  polar,
  withings,
  suunto,
  wahoo,
  intervals,
};
