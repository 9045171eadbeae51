import type { Reply } from '@dawnline/server/assistant/reply';
import { activityName } from '@dawnline/server/assistant/wording/phrases';
import { phiaType } from './phia-users';

/** A figure, the names of activities, or null for no data. */
export type Expected = number | string[] | null;

/** In PHIA's units, which are metres and minutes. */
const UNIT_SIZES: Partial<Record<string, number>> = { km: 1000, hours: 60 };

/** One step of the second decimal, since the data's own percentages are rounded to it. */
const TOLERANCE = 0.01001;

/** As PHIA marks a reply: by the first number in its text. */
export function isRight({ text, outcome }: Reply, expected: Expected): boolean {
  if (expected === null) return outcome === 'unavailable';
  if (outcome !== 'answered') return false;
  if (Array.isArray(expected)) {
    const names = new Set(expected.map((name) => activityName(phiaType(name))));
    const kindsListed = text.split('(').length - 1;
    return kindsListed === names.size && [...names].every((name) => text.includes(name));
  }
  const [, figure, unit = ''] = /(\d+(?:\.\d+)?) ?(\w*)/.exec(text) ?? [];
  return Math.abs(Number(figure) - expected / (UNIT_SIZES[unit] ?? 1)) <= TOLERANCE;
}

export function shareText(part: number, whole: number): string {
  return `${part} of ${whole} (${((100 * part) / (whole || 1)).toFixed(1)}%)`;
}
