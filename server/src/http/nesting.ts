import { REQUEST_LIMITS } from '@dawnline/core/api/route';
import type { preValidationHookHandler } from 'fastify';
import { ApiError } from './api-error';

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return false;
  if (levels === 0) return true;
  if (Array.isArray(value)) return value.some((item) => nestsDeeperThan(levels - 1, item));
  for (const key in value) {
    if (nestsDeeperThan(levels - 1, (value as Record<string, unknown>)[key])) return true;
  }
  return false;
}

export const limitNesting: preValidationHookHandler = ({ body }, _reply, done) => {
  const { nesting } = REQUEST_LIMITS;
  if (!nestsDeeperThan(nesting, body)) return done();
  done(new ApiError(400, 'invalidRequest', `The body may nest at most ${nesting} levels deep.`));
};
