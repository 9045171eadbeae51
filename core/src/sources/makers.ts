import {
  WEARABLE_PROVIDERS,
  isWearableProvider,
  type Origin,
  type WearableProvider,
} from './providers';

export const WEARABLE_NAMES: Record<WearableProvider, string> = {
  oura: 'Oura',
  garmin: 'Garmin',
  polar: 'Polar',
  withings: 'Withings',
  suunto: 'Suunto',
  wahoo: 'Wahoo',
  intervals: 'intervals.icu',
};

/** How each maker signs its data: its apps' bundle ids, and its name in a relay. */
const MAKER_WRITERS: Record<WearableProvider, RegExp> = {
  oura: /^(com\.ouraring\.|oura)/i,
  garmin: /^(com\.garmin\.|garmin)/i,
  polar: /^((fi|com)\.polar\.|polar)/i,
  withings: /^(com\.withings\.|withings)/i,
  suunto: /^(com\.(suunto|stt|sports-tracker)\.|suunto)/i,
  wahoo: /^(com\.wahoofitness\.|wahoo)/i,
  intervals: /^icu\.intervals\./i,
};

/** The wearable service that made a record, by whichever route it came. */
export function makerOf({ source, writer }: Origin): WearableProvider | null {
  const signed = WEARABLE_PROVIDERS.find((maker) => MAKER_WRITERS[maker].test(writer));
  return signed ?? (isWearableProvider(source) ? source : null);
}
