import { z } from 'zod';
import { httpUrlSetting, listSetting } from '../setting-types';

const originSetting = httpUrlSetting.transform((url) => new URL(url).origin);
const networkSetting = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected IP addresses or CIDR ranges',
});

export const httpSettings = {
  PUBLIC_URL: httpUrlSetting,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  CORS_ORIGINS: listSetting(originSetting).prefault(''),
  TRUSTED_PROXIES: listSetting(networkSetting).prefault(''),
};
