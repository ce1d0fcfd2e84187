import type { Backend } from '@/backend/backend';
import type { ApiError } from '@/backend/errors';
import { createHttpBackend } from '@/backend/http-backend';
import { deviceStorage } from '@/storage/device-storage';
import { createMutex } from '@/storage/key-value';
import { SESSION_KEY } from '@/storage/keys';
import { readSession, removeSession, writeAccount, type StoredSession } from '@/storage/stored-session';
import { requestPersistence } from '@/storage/tabs';
import { newId } from './new-id';
import { showReplica } from './records';
import { openReplica, type Replica } from './replica';
import { useSession, type EndReason } from './session-state';

/** A token, its server and its user's records. They come and go together, so none can meet another's. */
export interface ActiveSession {
  stored: StoredSession;
  backend: Backend;
  replica: Replica;
}

let active: ActiveSession | null = null;
let stopWatching: (() => void) | undefined;

export const activeSession = (): ActiveSession | null => active;

/** Sessions are stored, opened and removed one step at a time. */
export const inSessionOrder = createMutex();

/** Keeps the old object when nothing in it changed, so that a refresh re-renders nothing. */
const reusing = <T>(old: T, next: T): T => (JSON.stringify(old) === JSON.stringify(next) ? old : next);

function showAccount(session: ActiveSession, stored: StoredSession): void {
  const user = reusing(session.stored.user, stored.user);
  const company = reusing(session.stored.company, stored.company);
  session.stored = { ...stored, user, company };
  useSession.setState({ status: 'signedIn', serverUrl: stored.serverUrl, user, company, endedBecause: null });
}

function close(endedBecause: EndReason | null): void {
  active?.replica.close();
  active = null;
  useSession.setState({ status: 'signedOut', user: null, company: null, endedBecause });
  showReplica(null);
}

/** The user's records and queue stay on the device. */
export function endSession(endedBecause: EndReason | null): Promise<void> {
  close(endedBecause);
  return inSessionOrder(removeSession);
}

function endReasonOf({ status, detail }: ApiError): EndReason | null {
  if (detail.code === 'user_deactivated') return 'deactivated';
  return status === 401 ? 'expired' : null;
}

export async function openSession(stored: StoredSession): Promise<void> {
  const { serverUrl, token } = stored;
  if (active) close(null);
  const device = { storage: deviceStorage, now: () => Date.now(), newId };
  const owner = { serverUrl, companyId: stored.company?.id ?? null, userId: stored.user.id };
  const replica = await openReplica(device, owner);
  const backend = createHttpBackend({
    serverUrl,
    getToken: () => token,
    onApiError(error) {
      const reason = endReasonOf(error);
      if (reason && active?.replica === replica) void endSession(reason);
    },
  });
  active = { stored, backend, replica };
  showReplica(replica);
  showAccount(active, stored);
  requestPersistence();
}

/** Shows the change at once. Does nothing once that session has ended. */
export async function changeAccount(session: ActiveSession, patch: Partial<StoredSession>): Promise<void> {
  const next = { ...session.stored, ...patch };
  if (session !== active || reusing(session.stored, next) === session.stored) return;
  showAccount(session, next);
  await inSessionOrder(async () => {
    if (session === active) await writeAccount(session.stored);
  });
}

/** Takes up the stored session, now and whenever another tab changes it. */
export function followStoredSession(): Promise<void> {
  stopWatching ??= deviceStorage.watch((key) => {
    if (key === null || key === SESSION_KEY) void followStoredSession();
  });
  return inSessionOrder(async () => {
    try {
      const stored = await readSession();
      if (!stored) close(useSession.getState().endedBecause);
      else if (stored.token === active?.stored.token) showAccount(active, stored);
      else await openSession(stored);
    } catch {
      // Unreadable storage must not hold the app at its splash screen. Signing in reports the fault.
      if (!active) close(null);
    }
  });
}
