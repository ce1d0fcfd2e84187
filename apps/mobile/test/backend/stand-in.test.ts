import { afterEach, expect, it, vi } from 'vitest';
import { NetworkError } from '@/backend/errors';
import { siteDraft, writeOf } from '../sync/support/drafts';
import { foundCompany, standInServer } from '../sync/support/servers';

afterEach(() => void vi.useRealTimers());

it('can be made to fail slowly', async () => {
  const server = standInServer();
  const { office } = await foundCompany(server);
  vi.useFakeTimers();
  Object.assign(server.standIn, { delayMs: 8000, isUnreachable: true });
  const onFailure = vi.fn();
  office.getAccount().catch(onFailure);

  await vi.advanceTimersByTimeAsync(7999);
  expect(onFailure).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.any(NetworkError));
});

it('can be made to refuse writes with 422', async () => {
  const server = standInServer();
  const { office } = await foundCompany(server);
  const error = { code: 'invalid', message: 'name: is not valid', field: 'name' };
  server.standIn.refusal = error;

  const results = await office.sync([writeOf('site', siteDraft(), server.now())]);
  expect(results).toMatchObject([{ outcome: 'refused', status: 422, error }]);
  expect((await office.getRegisters()).sites).toHaveLength(1);
});
