import { z } from 'zod';
import { textSchema } from '../records/fields';

export const WEARABLE_PROVIDERS = [
  'oura',
  'garmin',
  'polar',
  'withings',
  'suunto',
  'wahoo',
  'intervals',
] as const;

/** Read on the device, through the phone's health store. */
export const DEVICE_PROVIDERS = ['watch', 'healthStore'] as const;

/** Also the fixed order that settles a tie between copies: a maker's own service before a relay. */
export const PROVIDERS = [...WEARABLE_PROVIDERS, ...DEVICE_PROVIDERS] as const;

export const providerSchema = z.enum(PROVIDERS);
export const wearableProviderSchema = z.enum(WEARABLE_PROVIDERS);

export type Provider = z.infer<typeof providerSchema>;
export type WearableProvider = z.infer<typeof wearableProviderSchema>;

export function isWearableProvider(provider: string): provider is WearableProvider {
  return (WEARABLE_PROVIDERS as readonly string[]).includes(provider);
}

export const originSchema = z.object({
  /** The route by which a record arrived. */
  source: providerSchema,
  /** Who made it: a bundle id in a health store, the upstream service in a relay, else empty. */
  writer: textSchema(200),
});

export type Origin = z.infer<typeof originSchema>;

export function originKey({ source, writer }: Origin): string {
  return `${source}|${writer}`;
}

export function sourceRank({ source }: Origin): number {
  return PROVIDERS.indexOf(source);
}

/** What a source can supply. */
export const sourceMetricSchema = z.enum([
  'sleep',
  'sleepStages',
  'hrv',
  'rhr',
  'workouts',
  'energy',
]);

export type SourceMetric = z.infer<typeof sourceMetricSchema>;
