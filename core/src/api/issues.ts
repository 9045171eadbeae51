import type { z } from 'zod';

const MAX_LENGTH = 300;

/** The first thing that is wrong, and where. */
export function describeIssue({ issues: [issue] }: z.ZodError): string {
  const place = issue?.path.join('.');
  return [place, issue?.message].filter(Boolean).join(': ').slice(0, MAX_LENGTH);
}
