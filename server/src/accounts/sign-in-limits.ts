import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dawnline/core/time/days';
import ipaddr from 'ipaddr.js';
import { refundLimit, spendLimit, type RateLimit } from '../limits/rate-limit';
import type { ServerServices } from '../services';

const CODES_PER_ADDRESS: RateLimit[] = [
  { name: 'codesPerQuarterHour', max: 5, windowMs: 15 * MINUTE_MS },
  { name: 'codesPerDay', max: 20, windowMs: DAY_MS },
];

/** One IPv6 subscriber has a whole /64 to choose addresses from. */
function subscriberAt(ip: string): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
}

/** Each step of signing in is counted apart, so one sign-in uses one of each. */
export function limitSignInStep(services: ServerServices, step: string, ip: string): Promise<void> {
  const max = services.settings.SIGN_INS_PER_IP_PER_HOUR;
  return spendLimit(services, { name: step, max, windowMs: HOUR_MS }, subscriberAt(ip));
}

export async function limitCodesTo(services: ServerServices, email: string): Promise<void> {
  for (const limit of CODES_PER_ADDRESS) await spendLimit(services, limit, email);
}

export async function refundCodesTo(services: ServerServices, email: string): Promise<void> {
  for (const limit of CODES_PER_ADDRESS) await refundLimit(services, limit, email);
}
