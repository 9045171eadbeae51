import { get, set } from 'idb-keyval';
import type { Secrets } from '@/data/data-services';

export const browserSecrets: Secrets = {
  get: async (key) => (await get<string>(key)) ?? null,
  set: (key, value) => set(key, value),
};
