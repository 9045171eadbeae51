import { contract } from '@dawnline/core/api/contract';
import { apiErrorSchema, REQUEST_LIMITS, type Route } from '@dawnline/core/api/route';
import { z } from 'zod';
import manifest from '../../package.json';

type Direction = 'input' | 'output';

function jsonSchemaOf(schema: z.core.$ZodType, io: Direction): object {
  const { $schema, ...described } = z.toJSONSchema(schema, { io });
  return described;
}

function contentOf(schema: z.ZodType, io: Direction, bytesType?: string): object {
  return bytesType
    ? { [bytesType]: {} }
    : { 'application/json': { schema: jsonSchemaOf(schema, io) } };
}

function operationOf(operationId: string, route: Route): object {
  const { summary, access, params, body, bodyType, response, responseType } = route;
  return {
    operationId,
    summary,
    ...(access === 'premium' && { description: 'Needs Premium.' }),
    security: access === 'public' ? [] : [{ token: [] }],
    parameters: Object.entries<z.ZodType>(params?.shape ?? {}).map(([name, schema]) => ({
      name,
      in: 'path',
      required: true,
      schema: jsonSchemaOf(schema, 'input'),
    })),
    ...(body && {
      requestBody: {
        description: `At most ${route.maxBodyBytes ?? REQUEST_LIMITS.bodyBytes} bytes.`,
        required: true,
        content: contentOf(body, 'input', bodyType),
      },
    }),
    responses: {
      200: { description: 'Done.', content: contentOf(response, 'output', responseType) },
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

/** The contract as an OpenAPI document. */
export function describeApi(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries(contract)) {
    const methods = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    methods[route.method.toLowerCase()] = operationOf(name, route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Dawnline API', version: manifest.version },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: {
        refusal: { description: 'Refused.', content: contentOf(apiErrorSchema, 'output') },
      },
    },
  };
}
