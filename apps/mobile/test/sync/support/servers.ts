import { startServer } from '@earthworks/api/testing';
import type { Role, SignIn } from '@earthworks/shared';
import axios, { type AxiosAdapter } from 'axios';
import type { BackendOptions, CoreBackend } from '@/backend/backend';
import { ApiError } from '@/backend/errors';
import { createHttpBackend } from '@/backend/http-backend';
import { StandInServer } from '@/backend/stand-in/stand-in-server';
import { materialDraft, nextId, siteDraft, vehicleDraft, writeOf, type RegisterIds } from './drafts';

export interface TestServer {
  url: string;
  now(): number;
  connect(token: string | null, onApiError?: BackendOptions['onApiError']): CoreBackend;
  /** Carries the axios client's sync requests to this server. */
  adapter: AxiosAdapter;
  codeFor(email: string): string | Promise<string>;
  stop(): Promise<void>;
}

export const reply = (config, status: number, body: unknown) => ({
  config,
  status,
  statusText: '',
  headers: {},
  data: typeof body === 'string' ? body : JSON.stringify(body),
});

const ROUTES = {
  '/me': (backend: CoreBackend) => backend.getAccount(),
  '/registers': (backend: CoreBackend) => backend.getRegisters(),
  '/changes': (backend: CoreBackend, { params }) => backend.getChanges(params),
  '/shifts': (backend: CoreBackend, { params }) => backend.searchShifts(params),
  '/loads': (backend: CoreBackend, { params }) => backend.searchLoads(params),
  '/points': (backend: CoreBackend, { data }) => backend.sendPoints(JSON.parse(data).points),
  '/sync': async (backend: CoreBackend, { data }) => ({
    results: await backend.sync(JSON.parse(data).writes),
  }),
};

/** Its clock moves only when told to. */
export function standInServer() {
  let time = Date.parse('2026-03-16T05:00:00Z');
  const standIn = new StandInServer(() => time);
  const url = 'http://stand-in.test';
  const connect: TestServer['connect'] = (token, onApiError) =>
    standIn.connect({ serverUrl: url, getToken: () => token, onApiError });
  const adapter: AxiosAdapter = async (config) => {
    const backend = connect(String(config.headers.Authorization).replace('Bearer ', ''));
    try {
      return reply(config, 200, await ROUTES[config.url](backend, config));
    } catch (error) {
      if (error instanceof ApiError) return reply(config, error.status, { error: error.detail });
      throw error;
    }
  };
  return {
    url,
    standIn,
    connect,
    adapter,
    now: () => time,
    advance: (ms: number) => void (time += ms),
    codeFor: (email: string) => standIn.codeFor(email),
    stop: async () => {},
  };
}

export async function realServer(): Promise<TestServer> {
  const server = await startServer({});
  return {
    url: server.url,
    now: () => Date.now(),
    connect: (token, onApiError) =>
      createHttpBackend({ serverUrl: server.url, getToken: () => token, onApiError }),
    adapter: axios.getAdapter('http'),
    codeFor: (email) => server.codeFor(email),
    stop: () => server.stop(),
  };
}

export const newEmail = (role: string) => `${role}-${nextId().slice(-6)}@example.com`;

export async function signInAs(server: TestServer, email: string): Promise<SignIn> {
  await server.connect(null).requestCode(email);
  return server.connect(null).verifyCode(email, await server.codeFor(email));
}

/** A company with an admin and one of each register. */
export async function foundCompany(server: TestServer) {
  const { token } = await signInAs(server, newEmail('admin'));
  const office = server.connect(token);
  const account = await office.createCompany({
    name: 'Test Earthworks',
    timeZone: 'Europe/Helsinki',
    defaultUnit: 't',
  });
  const [site, vehicle, material] = [siteDraft(), vehicleDraft(), materialDraft()];
  await office.sync(
    Object.entries({ site, vehicle, material }).map(([e, draft]) => writeOf(e, draft, server.now())),
  );
  const registers: RegisterIds = { siteId: site.id, vehicleId: vehicle.id, materialId: material.id };

  async function hire(role: Role) {
    const { email } = await office.invite({ email: newEmail(role), role });
    return signInAs(server, email);
  }
  return { admin: { token, ...account }, office, registers, hire };
}
