import type { Account, Company, Role, User } from '@earthworks/shared';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { requestOf } from '../http/route';
import type { Identity } from './sessions';

export interface Member {
  user: User & { role: Role };
  company: Company;
}

export interface KeyHolder {
  companyId: string;
}

export const callers = new WeakMap<FastifyRequest, Account | KeyHolder>();

/** By the route's access: an `Account` for `user`, a `Member` for a role, a `KeyHolder` for `key`. */
export const Caller = createParamDecorator((_: unknown, context: ExecutionContext) =>
  callers.get(requestOf(context)),
);

export const identities = new WeakMap<FastifyRequest, Identity>();

/** The caller's `Identity`, on a route for a `user` or a role. */
export const SignedIn = createParamDecorator((_: unknown, context: ExecutionContext) =>
  identities.get(requestOf(context)),
);

export const bearerOf = (request: FastifyRequest): string =>
  /^Bearer +([!-~]+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
