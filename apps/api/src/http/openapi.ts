import { API_PREFIX, type Endpoint } from '@salon/contract/endpoint';
import { ERROR_STATUS } from '@salon/contract/errors';
import { type JsonSchema, toJsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

function schemaOf(schema: v.GenericSchema): JsonSchema {
  // Rules that JSON Schema cannot state, such as trimming, are left out.
  const { $schema: _, ...rest } = toJsonSchema(schema, { errorMode: 'ignore', target: 'draft-2020-12' });
  return rest;
}

function parametersOf(schema: v.GenericSchema | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? schemaOf(schema) : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function json(schema: object): object {
  return { 'application/json': { schema } };
}

function successOf({ reply, produces }: Endpoint): object {
  if (!reply && !produces) return { 204: { description: 'Done' } };
  return {
    200: { description: 'Success', content: reply ? json(schemaOf(reply)) : { [String(produces)]: {} } },
  };
}

function operationOf(endpoint: Endpoint): object {
  const { summary, access, body, upload, idempotent, path } = endpoint;
  const idempotencyKey = {
    name: 'Idempotency-Key',
    in: 'header',
    schema: { type: 'string', maxLength: 255 },
  };
  return {
    summary,
    tags: [path.replace(/^\/(operator\/)?([^/]+).*/, '$1$2')],
    'x-access': access,
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...parametersOf(endpoint.params, 'path'),
      ...parametersOf(endpoint.query, 'query'),
      ...(idempotent ? [idempotencyKey] : []),
    ],
    requestBody:
      (body && { required: true, content: json(schemaOf(body)) }) ??
      (upload && {
        required: true,
        description: `The file's bytes, ${upload.maxBytes} at most`,
        content: { 'application/octet-stream': {} },
      }),
    responses: { ...successOf(endpoint), default: { $ref: '#/components/responses/Refusal' } },
  };
}

const REFUSAL = {
  type: 'object',
  required: ['error'],
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { enum: Object.keys(ERROR_STATUS) },
        message: { type: 'string' },
        details: { type: 'object' },
      },
    },
  },
};

export function describeApi(endpoints: readonly Endpoint[]): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const path = API_PREFIX + endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operationOf(endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Haircut Salon Booking',
      version: '1',
      description: '`x-access` says who may call each route.',
    },
    paths,
    components: {
      securitySchemes: {
        bearer: { type: 'http', scheme: 'bearer', description: 'An access token or a device key' },
      },
      responses: { Refusal: { description: 'A refusal', content: json(REFUSAL) } },
    },
  };
}
