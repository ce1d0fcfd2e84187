import { describeInvalid, idSchema, without, type Role } from '@earthworks/shared';
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { ApiError, notFound } from './api-error';

/** A role is the least that a member of a company needs. `user` is anyone who has signed in, and `token` a deactivated one too. */
export type Access = 'anyone' | 'token' | 'user' | Role | 'key';

export interface RouteSpec {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** The query of a GET, else the body. */
  input?: z.ZodType;
  /** Without one the route answers 204. */
  reply?: z.ZodType;
  /** Whether `format=csv` is understood. */
  csv?: boolean;
}

const ROUTE_SPEC = Symbol('route spec');

/** Declares a route once, for routing, the access guard, validation and the OpenAPI document. */
export function Route(
  methodAndPath: `${RouteSpec['method']} /${string}`,
  details: Omit<RouteSpec, 'method' | 'path'>,
): MethodDecorator {
  const [method, path] = methodAndPath.split(' ') as [RouteSpec['method'], string];
  return applyDecorators(
    RequestMapping({ method: RequestMethod[method], path }),
    HttpCode(details.reply ? 200 : 204),
    SetMetadata(ROUTE_SPEC, { method, path, ...details }),
  );
}

export const routeSpecOf = (handler: object): RouteSpec | undefined =>
  Reflect.getMetadata(ROUTE_SPEC, handler) as RouteSpec | undefined;

export const requestOf = (context: ExecutionContext): FastifyRequest => context.switchToHttp().getRequest();

/** The route's input, parsed by its schema. */
export const Input = createParamDecorator((_: unknown, context: ExecutionContext): unknown => {
  const spec = routeSpecOf(context.getHandler());
  if (!spec?.input) throw new Error('The route declares no input.');
  const { query, body } = requestOf(context);
  const parsed = spec.input.safeParse(spec.method === 'GET' ? without('', query) : without(null, body ?? {}));

  if (!parsed.success) throw new ApiError(422, describeInvalid(parsed.error));
  return parsed.data;
});

/** The `:id` in the route's path. */
export const PathId = createParamDecorator((_: unknown, context: ExecutionContext): string => {
  const parsed = idSchema.safeParse((requestOf(context).params as { id: string }).id);
  if (!parsed.success) throw notFound('id');
  return parsed.data;
});
