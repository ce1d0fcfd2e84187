import {
  ENTITIES,
  errorBodySchema,
  idSchema,
  MAX_POINTS_PER_CALL,
  MAX_WRITES_PER_CALL,
  payloadSchemas,
  pointSchema,
  pointsRequestSchema,
  syncRequestSchema,
  writeEnvelopeSchema,
} from '@earthworks/shared';
import { z } from 'zod';
import type { Access, RouteSpec } from '../http/route';
import { VERSION } from '../installation';

const WHO: Record<Access, string> = {
  anyone: 'Needs no token.',
  token: 'For anyone with a token, even when deactivated.',
  user: 'For anyone who has signed in.',
  worker: 'For any member of a company.',
  foreman: 'For foremen and admins.',
  admin: 'For admins.',
  key: 'For an integration key.',
};

const writeSchema = z.union(
  ENTITIES.map((entity) =>
    writeEnvelopeSchema.extend({ entity: z.literal(entity), payload: payloadSchemas[entity] }),
  ),
);

/** These two check their items in a second step, so their own first step says too little. */
const DESCRIBED_AS = new Map<z.ZodType, z.ZodType>([
  [syncRequestSchema, z.object({ writes: z.array(writeSchema).max(MAX_WRITES_PER_CALL) })],
  [pointsRequestSchema, z.object({ points: z.array(pointSchema).max(MAX_POINTS_PER_CALL) })],
]);

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  const { $schema, ...described } = z.toJSONSchema(DESCRIBED_AS.get(schema) ?? schema, {
    io,
    override: ({ jsonSchema: part }) => {
      // Later releases may add fields, and a named format says all that its pattern does.
      delete part.additionalProperties;
      if (part.format) delete part.pattern;
    },
  });
  return described;
}

const asJson = (schema: object): object => ({ 'application/json': { schema } });

function parametersOf({ method, path, input }: RouteSpec): object[] {
  const { properties = {}, required = [] } = method === 'GET' && input ? jsonSchema(input, 'input') : {};
  return [
    ...(path.includes(':id')
      ? [{ name: 'id', in: 'path', required: true, schema: jsonSchema(idSchema, 'input') }]
      : []),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function operationOf(operationId: string, route: RouteSpec): object {
  const { method, summary, access, input, reply, csv } = route;
  const content = reply && {
    ...asJson(jsonSchema(reply, 'output')),
    ...(csv && { 'text/csv': { schema: { type: 'string' } } }),
  };
  return {
    operationId,
    summary,
    description: WHO[access],
    security: access === 'anyone' ? [] : [{ [access === 'key' ? 'integrationKey' : 'token']: [] }],
    parameters: parametersOf(route),
    ...(method !== 'GET' &&
      input && { requestBody: { required: true, content: asJson(jsonSchema(input, 'input')) } }),
    responses: {
      [reply ? 200 : 204]: { description: 'Done', content },
      default: { description: 'Refused', content: asJson({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

/** `routes` is keyed by operation id. */
export function openApiDocument(routes: Map<string, RouteSpec>): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, route] of routes) {
    const operations = (paths[route.path.replace(':id', '{id}')] ??= {});
    operations[route.method.toLowerCase()] = operationOf(operationId, route);
  }
  const bearer = { type: 'http', scheme: 'bearer' };
  return {
    openapi: '3.1.0',
    info: { title: 'Earthworks Log', version: VERSION },
    servers: [{ url: '/api' }],
    paths,
    components: {
      schemas: { Error: jsonSchema(errorBodySchema, 'output') },
      securitySchemes: { token: bearer, integrationKey: bearer },
    },
  };
}
