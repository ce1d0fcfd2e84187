import { randomUUID } from 'node:crypto';
import type { Entity, Role, SignIn, WriteResult } from '@earthworks/shared';

interface Server {
  url: string;
  codeFor(email: string): Promise<string>;
}

type Fields = Record<string, unknown>;

export const write = <T extends object>(entity: Entity, payload: T) => ({
  id: randomUUID(),
  entity,
  payload,
});

/** A later version of a record. */
export const edited = <T extends { updatedAt: string }>(record: T, changes: Fields) => ({
  ...record,
  ...changes,
  updatedAt: new Date(Math.max(Date.now(), Date.parse(record.updatedAt) + 1)).toISOString(),
});

export const ago = (ms: number) => new Date(Date.now() - ms).toISOString();

export const newRecord = <T extends object>(fields: T) => ({
  id: randomUUID() as string,
  updatedAt: ago(1000),
  ...fields,
});

export const uniqueEmail = (role: string) => `${role}-${randomUUID().slice(0, 8)}@example.com`;

export function clientOf(server: Pick<Server, 'url'>, token?: string, headers: Record<string, string> = {}) {
  async function request(method: string, path: string, body?: unknown) {
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    // Not `text()`, which drops a byte order mark.
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  async function call(method: string, path: string, body?: unknown) {
    const reply = await request(method, path, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  const get = (path: string) => call('GET', path);
  const sync = async (writes: unknown[]): Promise<WriteResult[]> =>
    (await call('POST', '/sync', { writes })).results;

  return {
    request,
    get,
    sync,
    post: (path: string, body?: unknown) => call('POST', path, body),
    patch: (path: string, body: unknown) => call('PATCH', path, body),
    remove: (path: string) => call('DELETE', path),
    /** The status and error code of a request that should be refused. */
    async refusal(method: string, path: string, body?: unknown) {
      const reply = await request(method, path, body);
      return `${reply.status} ${reply.body.error?.code}`;
    },
    /** Sends any number of writes, and throws unless each is applied. */
    async save(writes: unknown[]) {
      for (let start = 0; start < writes.length; start += 500) {
        const failed = (await sync(writes.slice(start, start + 500))).find(
          ({ outcome }) => outcome !== 'applied',
        );
        if (failed) throw new Error(`Not applied: ${JSON.stringify(failed)}`);
      }
    },
    /** Follows a search or a feed to its end. */
    async readAll(path: string, from = '') {
      const items = [];
      let [cursor, restarted] = [from, false];
      for (;;) {
        const page = await get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
        items.push(...(page.changes ?? page.records ?? page.loads ?? page.shifts));
        restarted ||= page.restarted;
        cursor = page.cursor;
        if (!page.hasMore) return { items, cursor, restarted };
      }
    },
  };
}

export type Client = ReturnType<typeof clientOf>;

export async function signIn(server: Server, email = uniqueEmail('user')) {
  const anyone = clientOf(server);
  await anyone.post('/auth/code', { email });
  const account: SignIn = await anyone.post('/auth/verify', { email, code: await server.codeFor(email) });
  return { ...clientOf(server, account.token), ...account, id: account.user.id, email };
}

export type Person = Awaited<ReturnType<typeof signIn>>;

/** A new company with its admin, one entry in each register, and ways to make more. */
export async function createCompany(server: Server, timeZone = 'Europe/Helsinki') {
  const admin = await signIn(server, uniqueEmail('admin'));
  await admin.post('/companies', { name: 'Example Earthworks', timeZone, defaultUnit: 't' });
  const site = newRecord({ name: 'North Road Culvert', customerName: 'Road Authority' });
  const vehicle = newRecord({ registration: 'ABC-123', type: 'truck' });
  const material = newRecord({ name: 'Crushed rock 0–32', defaultUnit: 't' });
  await admin.save([write('site', site), write('vehicle', vehicle), write('material', material)]);

  return {
    admin,
    site,
    vehicle,
    material,
    async hire(role: Role, displayName?: string) {
      const email = uniqueEmail(role);
      await admin.post('/team', { email, role, displayName });
      return signIn(server, email);
    },
    issueKey: async () =>
      (await admin.post('/integration-keys', { label: 'Accounting' })) as { id: string; key: string },
    /** Open unless it is given an end. */
    shift: ({ id: userId }: { id: string }, fields: Fields = {}) =>
      newRecord({
        userId,
        siteId: site.id,
        startAt: ago(3_600_000),
        state: fields.endAt ? 'closed' : 'open',
        ...fields,
      }),
    load: (shift: { id: string; userId: string; siteId: string; startAt: string }, fields: Fields = {}) =>
      newRecord({
        shiftId: shift.id,
        userId: shift.userId,
        siteId: shift.siteId,
        vehicleId: vehicle.id,
        materialId: material.id,
        quantity: 18.5,
        unit: 't',
        direction: 'in',
        at: shift.startAt,
        ...fields,
      }),
  };
}

export type TestCompany = Awaited<ReturnType<typeof createCompany>>;

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

export const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);
