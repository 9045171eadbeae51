import { externalIdSchema, grantedScopes } from '../provider/fields';

export const SCOPE = 'ACTIVITY:READ,WELLNESS:READ';

/** WRITE includes READ. */
export function readScopesIn(reply: unknown): string[] {
  return grantedScopes(reply, SCOPE).map((scope) => scope.replace(/:WRITE$/, ':READ'));
}

/** An athlete's id comes with or without a leading "i". */
export const athleteIdSchema = externalIdSchema.transform((id) => id.replace(/^i(?=\d+$)/, ''));
