import { randomUUID } from 'node:crypto';
import type { ServerProcess } from '@earthworks/api/testing';
import {
  loadsPageSchema,
  MAX_PAGE_SIZE,
  MAX_WRITES_PER_CALL,
  pointsReplySchema,
  shiftsPageSchema,
  signInSchema,
  syncReplySchema,
  type Entity,
  type LoadsPage,
  type LoadsQuery,
  type LocationPoint,
  type Payloads,
  type PointsReply,
  type ShiftsPage,
  type ShiftsQuery,
  type SignIn,
} from '@earthworks/shared';
import type { z } from 'zod';

type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

/** Calls the API as one user, and throws on anything but success. */
export class ApiClient {
  constructor(
    private readonly url: string,
    private readonly token?: string,
  ) {}

  async send(method: Method, path: string, body?: object): Promise<Response> {
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${await response.text()}`);
    return response;
  }

  async read<T extends z.ZodType>(
    schema: T,
    method: Method,
    path: string,
    body?: object,
  ): Promise<z.output<T>> {
    return schema.parse(await (await this.send(method, path, body)).json());
  }

  /** Creates or edits records through /sync. Every one must be applied. */
  async write<E extends Entity>(entity: E, payloads: readonly Payloads[E][]): Promise<void> {
    for (let from = 0; from < payloads.length; from += MAX_WRITES_PER_CALL) {
      const writes = payloads
        .slice(from, from + MAX_WRITES_PER_CALL)
        .map((payload) => ({ id: randomUUID(), entity, payload }));
      const { results } = await this.read(syncReplySchema, 'POST', '/sync', { writes });
      const failed = results.find(({ outcome }) => outcome !== 'applied');
      if (failed) throw new Error(`A ${entity} was not applied: ${JSON.stringify(failed)}`);
    }
  }

  addPoints(points: readonly LocationPoint[]): Promise<PointsReply> {
    return this.read(pointsReplySchema, 'POST', '/points', { points });
  }

  loads(query: LoadsQuery = {}): Promise<LoadsPage> {
    return this.read(loadsPageSchema, 'GET', `/loads?${searchOf(query)}`);
  }

  shifts(query: ShiftsQuery = {}): Promise<ShiftsPage> {
    return this.read(shiftsPageSchema, 'GET', `/shifts?${searchOf(query)}`);
  }
}

function searchOf(query: LoadsQuery): string {
  const pairs = Object.entries({ limit: MAX_PAGE_SIZE, ...query }).filter(([, value]) => value !== undefined);
  return new URLSearchParams(pairs.map(([name, value]) => [name, String(value)])).toString();
}

export async function signInByApi(server: ServerProcess, email: string): Promise<SignIn> {
  const anyone = new ApiClient(server.url);
  await anyone.send('POST', '/auth/code', { email });
  return anyone.read(signInSchema, 'POST', '/auth/verify', { email, code: await server.codeFor(email) });
}
