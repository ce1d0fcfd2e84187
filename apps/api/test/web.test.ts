import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createCompany, write } from './support/client';
import { scratchFolder, serveHere } from './support/harness';

const HASH = '0123456789abcdef'.repeat(2);
const FILES = {
  'index.html': '<!doctype html><title>App</title>',
  'sw.js': '// service worker',
  [`_expo/static/js/web/entry-${HASH}.js`]: 'console.log(1);'.repeat(500),
  [`assets/node_modules/.pnpm/@expo+icons@1/Icon Font.${HASH}.ttf`]: 'font',
  '../outside.txt': 'not for the web',
};
const WEB_DIR = join(scratchFolder(), 'web');
for (const [name, content] of Object.entries(FILES)) {
  mkdirSync(dirname(join(WEB_DIR, name)), { recursive: true });
  writeFileSync(join(WEB_DIR, name), content);
}
const server = await serveHere({ WEB_DIR });
const get = (path: string, headers = {}) => fetch(`${server.url}/${path}`, { headers });

describe('the web build', () => {
  it.each(['', 'index.html', 'history', 'load/3f2a?from=today', 'sw.js'])(
    '/%s is asked for anew each time',
    async (path) => {
      const response = await get(path);
      expect(await response.text()).toBe(FILES[path === 'sw.js' ? path : 'index.html']);
      expect(response.headers.get('cache-control')).toBe('no-cache');
    },
  );

  it.each(Object.keys(FILES).slice(2, 4))('/%s is cached for good', async (path) => {
    const response = await get(path);
    expect(await response.text()).toBe(FILES[path]);
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  it('is compressed', async () => {
    const response = await get(Object.keys(FILES)[2]!, { 'accept-encoding': 'gzip' });
    expect(response.headers.get('content-encoding')).toBe('gzip');
  });

  it('runs only its own scripts, and works over plain HTTP', async () => {
    const policy = (await get('')).headers.get('content-security-policy');
    expect(policy).toContain("default-src 'self';");
    expect(policy).not.toMatch(/script-src|upgrade-insecure-requests/);
  });

  it.each(['missing.js', 'api/nowhere', 'api', '..%2Foutside.txt', '%2e%2e%5coutside.txt', 'a%00.js'])(
    '/%s is an error, not a page',
    async (path) => {
      const response = await get(path);
      expect([400, 404]).toContain(response.status);
      expect(await response.json()).toHaveProperty('error.code');
    },
  );
});

it('lets no other origin read the API unless it is listed', async () => {
  const open = await server.alongside({ CORS_ORIGINS: 'http://localhost:8081/' });
  const allowed = async ({ url }: { url: string }, origin: string) => {
    const headers = { origin, 'access-control-request-method': 'PATCH' };
    return (await fetch(`${url}/api/me`, { method: 'OPTIONS', headers })).headers.get(
      'access-control-allow-origin',
    );
  };
  expect(await allowed(server, 'http://localhost:8081')).toBeNull();
  expect(await allowed(open, 'http://localhost:9999')).toBeNull();
  expect(await allowed(open, 'http://localhost:8081')).toBe('http://localhost:8081');
});

it('logs requests and failures without tokens or positions', async () => {
  const { admin, shift } = await createCompany(server);
  await admin.patch('/company', { trackingPolicy: 'optional' });
  const open = shift(admin, { tracking: true });
  await admin.save([write('shift', open)]);
  const points = [
    { id: open.id, shiftId: open.id, lat: 61.49911, lon: 23.78712, accuracyM: 5, at: open.startAt },
  ];
  await admin.post(`/points?token=${admin.token}`, { points });

  await server.db.execute(sql`drop table points`);
  expect(await admin.refusal('POST', '/points', { points })).toBe('500 internal');
  await server.db.execute(sql`drop table auth_sessions`);
  // A 401 would sign everyone out whenever the database failed.
  expect(await admin.refusal('GET', '/me')).toBe('500 internal');

  const log = server.lines.join('\n');
  expect(log).toMatch(/127\.0\.0\.1 POST \/api\/points 200 \d+ms/);
  expect(log).toContain('relation "points" does not exist');
  expect(log).not.toContain('61.49911');
  expect(log).not.toContain(admin.token.split('.')[0]);
});
