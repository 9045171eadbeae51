import type { User } from '../records/user';
import type { Instant } from '../time/zones';

export type PremiumFeature = 'chat' | 'fullBriefing' | 'longTrends' | 'export';

export const FREE_TREND_DAYS = 30;

/** Checked against the clock at each use, so the free gates return on time even offline. */
export function hasPremium(
  user: Pick<User, 'premium' | 'premiumExpiresAt'>,
  now: Instant,
): boolean {
  return user.premium && (user.premiumExpiresAt === null || user.premiumExpiresAt > now);
}

export function isPremiumRange(days: number): boolean {
  return days > FREE_TREND_DAYS;
}
