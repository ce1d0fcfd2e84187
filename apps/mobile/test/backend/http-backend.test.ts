import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { NetworkError } from '@/backend/errors';
import { createHttpBackend } from '@/backend/http-backend';
import { createHttpClient } from '@/backend/http-client';
import { nextId, siteDraft, writeOf } from '../sync/support/drafts';
import { foundCompany, realServer } from '../sync/support/servers';

async function listen(handle) {
  const server = createServer(handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return {
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    getToken: () => 'token',
    onApiError: vi.fn(),
  };
}

const answering = (status: number, body: unknown) =>
  listen((_, response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body)),
  );

const write = writeOf('site', siteDraft(), Date.now());
const applied = {
  id: write.id,
  outcome: 'applied',
  record: { ...write.payload, companyId: nextId(), editedBy: null, trail: null },
};

it('returns a valid answer', async () => {
  const backend = createHttpBackend(await answering(200, { results: [applied] }));
  expect(await backend.sync([write])).toEqual([applied]);
});

describe('counts as a network failure, and ends no session', () => {
  it.each([
    ['a Wi-Fi log-in page', 200, '<html>Log in</html>'],
    ['a log-in page with status 401', 401, '<html>Log in</html>'],
    ['a cut-off body', 200, JSON.stringify({ results: [applied] }).slice(0, -9)],
    ['a missing result', 200, { results: [] }],
    ['a result for another write', 200, { results: [{ ...applied, id: nextId() }] }],
    [
      'a result with another record',
      200,
      { results: [{ ...applied, record: { ...applied.record, id: nextId() } }] },
    ],
    ['a server fault', 500, { error: { code: 'internal', message: 'Failed.' } }],
  ])('%s', async (_, status, body) => {
    const options = await answering(status, body);
    await expect(createHttpBackend(options).sync([write])).rejects.toThrow(NetworkError);
    expect(options.onApiError).not.toHaveBeenCalled();
  });

  it('a log-in page in place of an empty reply or a CSV file', async () => {
    const backend = createHttpBackend(await answering(200, '<html>Log in</html>'));
    await expect(backend.requestCode('driver@example.com')).rejects.toThrow(NetworkError);
    await expect(backend.loadsCsv({})).rejects.toThrow(NetworkError);
  });

  it('a server that never answers', async () => {
    const client = createHttpClient(await listen(() => {}));
    await expect(client.noContent({ url: '/me', timeout: 20 })).rejects.toThrow(NetworkError);
  });
});

it('recognises a proxy’s own 413 page', async () => {
  const backend = createHttpBackend(await answering(413, '<html>Too large</html>'));
  await expect(backend.sync([write])).rejects.toMatchObject({ status: 413, detail: { code: 'too_large' } });
});

it('reaches the office routes of the real server', async () => {
  const server = await realServer();
  onTestFinished(() => server.stop());
  const { office, admin } = await foundCompany(server);
  const range = { from: '2026-03-16', to: '2026-03-22' };

  expect(await office.getSummary(range)).toEqual({ rows: [], openShifts: 0, overlappingShifts: 0 });
  expect(await office.loadsCsv(range)).toMatch(/^\uFEFF[^\uFEFF]+,/);
  expect(await office.summaryCsv({ ...range, lang: 'fi' })).toMatch(/^\uFEFF[^\uFEFF]+;/);
  await expect(office.getRoute(nextId())).rejects.toMatchObject({ status: 404 });

  await office.withdrawInvitation((await office.invite({ email: 'invited@example.com', role: 'worker' })).id);
  expect(await office.getTeam()).toEqual([admin.user]);

  const { id } = await office.createKey('Payroll');
  await office.revokeKey(id);
  expect(await office.getKeys()).toMatchObject([{ id, label: 'Payroll', revokedAt: expect.any(String) }]);
});
