import type { Route } from '@dawnline/core/api/route';
import { syncRoutes } from '@dawnline/core/api/sync';
import fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface Ingredients {
  /** Used wherever a UUID goes. */
  ids: fc.Arbitrary<string>;
  bytes: fc.Arbitrary<Uint8Array>;
  /** Applied to every value, at every depth. */
  spoil: (valid: fc.Arbitrary<unknown>) => fc.Arbitrary<unknown>;
}

const AWKWARD = ['a', 'Z', ' ', '\0', '\ud83d', '🍲', "'", '"', '\\', '%', '{', ',', '\n', 'NULL'];

function stringsOf({ format, pattern }: JsonSchema, { ids }: Ingredients): fc.Arbitrary<string> {
  if (format === 'uuid') return ids;
  if (format === 'date') return fc.constantFrom('2000-01-01', '2024-02-29', '2099-12-31');
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.string({ unit: fc.constantFrom(...AWKWARD), minLength: 1 }),
    fc.constant('a@example.com'),
  );
}

function validValuesOf(schema: JsonSchema, ingredients: Ingredients): fc.Arbitrary<unknown> {
  const inner = (part: unknown) => valuesOf(part as JsonSchema, ingredients);
  const { minimum: min = 0, maximum: max = Number.MAX_SAFE_INTEGER } = schema;
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(inner));
  switch (schema.type) {
    case 'object':
      return fc.record(mapValues(schema.properties, inner), {
        requiredKeys: schema.required ?? [],
      });
    case 'array':
      return fc.array(inner(schema.items), { maxLength: 3 });
    case 'string':
      return stringsOf(schema, ingredients);
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.jsonValue({ maxDepth: 2 });
  }
}

function valuesOf(schema: JsonSchema, ingredients: Ingredients): fc.Arbitrary<unknown> {
  return ingredients.spoil(validValuesOf(schema, ingredients));
}

/** Requests made from a route's own schemas, so that many get past validation to its handler. */
export function inputsOf(route: Route, ingredients: Ingredients) {
  const from = (schema?: z.ZodType) =>
    schema
      ? valuesOf(z.toJSONSchema(schema, { io: 'input' }), ingredients)
      : fc.constant(undefined);
  // The contract leaves the records of a push unchecked, so their shapes come from its reply.
  const { push } = syncRoutes;
  const body =
    route === push ? push.body.extend({ changes: push.response.shape.corrections }) : route.body;
  return fc.record({
    params: fc.record(mapValues(route.params?.shape, (part) => from(part).map(asPathSegment))),
    body: route.bodyType ? ingredients.bytes : from(body),
  });
}

function asPathSegment(value: unknown): string {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}
