import { REQUEST_LIMITS } from '@dawnline/core/api/route';
import type { preValidationHookHandler } from 'fastify';
import { ApiError } from './api-error';

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}

export const limitNesting: preValidationHookHandler = ({ body }, _reply, done) => {
  const { nesting } = REQUEST_LIMITS;
  if (!nestsDeeperThan(nesting, body)) return done();
  done(new ApiError(400, 'invalidRequest', `The body may nest at most ${nesting} levels deep.`));
};
