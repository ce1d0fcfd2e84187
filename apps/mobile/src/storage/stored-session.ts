import type { Account, Profile } from '@earthworks/shared';
import { deviceStorage } from './device-storage';
import { decode, encode } from './format';
import { SESSION_KEY, type Owner } from './keys';
import { dropOthersHistory, withRoom } from './make-room';
import { readSecret, removeSecret, writeSecret } from './secret';

export interface StoredSession extends Account, Partial<Pick<Profile, 'invitations' | 'justJoined'>> {
  serverUrl: string;
  token: string;
  /** Consent to tracking was given or withdrawn on this device, and the server has not heard yet. */
  consentUnsent: boolean;
}

export async function readSession(): Promise<StoredSession | null> {
  const [[text], secret] = await Promise.all([deviceStorage.read([SESSION_KEY]), readSecret()]);
  const account = decode<Omit<StoredSession, 'token'>>(text);
  const credential = decode<Omit<Owner, 'companyId'> & { token: string }>(secret);
  if (!account?.user || !credential) return null;
  // The two are written apart, and on iOS the token outlives a reinstall.
  const isSameOwner = credential.serverUrl === account.serverUrl && credential.userId === account.user.id;
  return isSameOwner ? { ...account, token: credential.token } : null;
}

export function writeAccount({ token, ...account }: StoredSession): Promise<void> {
  return deviceStorage.write([[SESSION_KEY, encode(account)]]);
}

/** Earlier users' history must not keep the next one from signing in. */
export function writeSession(session: StoredSession): Promise<void> {
  async function write(): Promise<void> {
    await writeSecret(
      encode({ serverUrl: session.serverUrl, userId: session.user.id, token: session.token }),
    );
    await writeAccount(session);
  }
  return withRoom(write, () => dropOthersHistory(deviceStorage));
}

/** Losing either half ends the session. */
export async function removeSession(): Promise<void> {
  await Promise.allSettled([removeSecret(), deviceStorage.remove([SESSION_KEY])]);
}
