import type { Route } from '@marram/backend/middleware/route';
import { routes } from '@marram/backend/routes/index';
import { errorResponseSchema } from '@marram/core';
import { z } from 'zod';

export const OPEN_API_FILE = new URL('../../docs/openapi.json', import.meta.url);

const SECURITY_BY_ACCESS = { user: [{ sessionToken: [] }], feed: [{ feedKey: [] }], public: [] };

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    // Drops the constraints that a format or the integer type already implies.
    override({ jsonSchema: node }) {
      if (node.format) delete node.pattern;
      if (node.minimum === Number.MIN_SAFE_INTEGER) delete node.minimum;
      if (node.maximum === Number.MAX_SAFE_INTEGER) delete node.maximum;
    },
  });
  return jsonSchema;
}

function describeParameters(schema: z.ZodType | undefined, location: 'path' | 'query') {
  if (!schema) return [];
  const { properties = {}, required = [] } = toJsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, parameterSchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: parameterSchema,
  }));
}

function describeOperation({
  summary,
  access = 'user',
  params,
  query,
  body,
  bodyParser,
  response,
  status,
}: Route) {
  const contentType = bodyParser?.contentType ?? 'application/json';
  return {
    summary,
    security: SECURITY_BY_ACCESS[access],
    parameters: [...describeParameters(params, 'path'), ...describeParameters(query, 'query')],
    requestBody: body && {
      required: true,
      content: { [contentType]: { schema: toJsonSchema(body, 'input') } },
    },
    responses: {
      [status ?? (response ? 200 : '2XX')]: {
        description: 'Success',
        content: response && { 'application/json': { schema: toJsonSchema(response, 'output') } },
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function createOpenApiDocument() {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }

  return {
    openapi: '3.1.0',
    info: { title: 'Marram API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: {
        sessionToken: { type: 'http', scheme: 'bearer' },
        feedKey: { type: 'http', scheme: 'bearer' },
      },
      responses: {
        Error: {
          description: 'A refusal or a failure, with a message fit to show',
          content: { 'application/json': { schema: toJsonSchema(errorResponseSchema, 'output') } },
        },
      },
    },
  };
}
