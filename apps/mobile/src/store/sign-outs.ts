import { ApiError } from '@/backend/errors';
import { createHttpBackend } from '@/backend/http-backend';
import { decode, encode } from '@/storage/format';
import { createMutex } from '@/storage/key-value';
import { readSecret, removeSecret, writeSecret } from '@/storage/secret';

// A sign-out does not wait for the server. Its token is kept here until the server has ended it.

const KEY = 'ew.signed-out';

interface Credential {
  serverUrl: string;
  token: string;
}

const inTurn = createMutex();

const readWaiting = async (): Promise<Credential[]> =>
  decode<{ waiting: Credential[] }>(await readSecret(KEY))?.waiting ?? [];

function changeWaiting(change: (waiting: Credential[]) => Credential[]): Promise<void> {
  return inTurn(async () => {
    const waiting = change(await readWaiting());
    await (waiting.length > 0 ? writeSecret(encode({ waiting }), KEY) : removeSecret(KEY));
  });
}

async function endToken({ serverUrl, token }: Credential): Promise<void> {
  await createHttpBackend({ serverUrl, getToken: () => token })
    .signOut()
    .catch((error: unknown) => {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
    });
  await changeWaiting((waiting) => waiting.filter((other) => other.token !== token));
}

/** Never fails: a device too full to keep the token still tries to end it this once. */
export async function endTokenSoon({ serverUrl, token }: Credential): Promise<void> {
  await changeWaiting((waiting) => [...waiting, { serverUrl, token }]).catch(() => undefined);
  endToken({ serverUrl, token }).catch(() => undefined);
}

/** Never fails. What does not get through waits for the next call. */
export async function finishSignOuts(): Promise<void> {
  await Promise.allSettled((await readWaiting().catch(() => [])).map(endToken));
}
