import type { Account, Profile } from '@earthworks/shared';
import type { Backend } from '@/backend/backend';
import type { ApiError } from '@/backend/errors';
import { createHttpBackend } from '@/backend/http-backend';
import { deviceStorage } from '@/storage/device-storage';
import { createMutex } from '@/storage/key-value';
import { SESSION_KEY } from '@/storage/keys';
import { readSession, removeSession, writeAccount, type StoredSession } from '@/storage/stored-session';
import { requestPersistence } from '@/storage/tabs';
import {
  readDeactivatedMember,
  readOwed,
  rememberMember,
  setDeactivatedAddress,
  setOwed,
} from './left-behind';
import { newId } from './new-id';
import { showReplica } from './records';
import type { RecordsState } from './records-view';
import { openReplica, type Replica } from './replica';
import { NOBODY, showFormerMember, useSession, type EndReason, type Member } from './session-state';

/**
 * A token, its server, one company and the user's records for it. They come and go together, so none can
 * meet another's: a change of company opens a new session, and each call names the company that it is for.
 */
export interface ActiveSession {
  stored: StoredSession;
  backend: Backend;
  replica: Replica;
}

const COMPANY_IS_STALE = ['company_changed', 'no_company'];

let active: ActiveSession | null = null;
/** A deactivated person's records, open for reading while nobody is signed in. */
let leftBehind: Replica | null = null;
let stopWatching: (() => void) | undefined;

export const activeSession = (): ActiveSession | null => active;

/** Sessions are stored, opened and removed one step at a time. */
export const inSessionOrder = createMutex();

/** Keeps the old object when nothing in it changed, so that a refresh re-renders nothing. */
const reusing = <T>(old: T, next: T): T => (JSON.stringify(old) === JSON.stringify(next) ? old : next);

const isSameCompany = (a: Account, b: Account): boolean => a.company?.id === b.company?.id;

function replicaOf(serverUrl: string, { user, company }: Account): Promise<Replica> {
  const device = { storage: deviceStorage, now: () => Date.now(), newId };
  return openReplica(device, { serverUrl, companyId: company?.id ?? null, userId: user.id });
}

function showAccount(session: ActiveSession, stored: StoredSession): void {
  const user = reusing(session.stored.user, stored.user);
  const company = reusing(session.stored.company, stored.company);
  const invitations = reusing(useSession.getState().invitations, stored.invitations ?? []);
  session.stored = { ...stored, user, company };
  const { serverUrl, justJoined = false } = stored;
  useSession.setState({
    status: 'signedIn',
    serverUrl,
    user,
    company,
    invitations,
    justJoined,
    endedBecause: null,
  });
}

function closeReplicas(): void {
  active?.replica.close();
  leftBehind?.close();
  active = leftBehind = null;
}

function close(endedBecause: EndReason | null, status: 'signedOut' | 'loading' = 'signedOut'): void {
  closeReplicas();
  useSession.setState({ ...NOBODY, status, endedBecause });
  showReplica(null);
}

async function showLeftBehind(): Promise<void> {
  const { serverUrl } = useSession.getState();
  const member = await readDeactivatedMember(serverUrl);
  if (!member || active) return;
  closeReplicas();
  leftBehind = await replicaOf(serverUrl, member);
  showFormerMember(member);
  showReplica(leftBehind);
  useSession.setState({ endedBecause: 'deactivated' });
}

/** Lists on the sign-in screen what this person had not sent, until null hides it. Never fails. */
export function showDeactivated(email: string | null): Promise<void> {
  return inSessionOrder(async () => {
    if (active) return;
    if (!email) close(null);
    await setDeactivatedAddress(email);
    await showLeftBehind();
  }).catch(() => undefined);
}

const hasUnsent = ({ replica }: ActiveSession): boolean => replica.records.getState().pending.size > 0;

/** Never fails. */
async function noteUnsent(closed: ActiveSession): Promise<void> {
  const { serverUrl, user, company } = closed.stored;
  if (company) await setOwed(serverUrl, { user, company }, hasUnsent(closed)).catch(() => undefined);
}

export interface Stranded {
  member: Member;
  records: RecordsState;
}

/** What this device never sent to the user's earlier companies. */
export function readStranded(): Promise<Stranded[]> {
  return inSessionOrder(async () => {
    if (!active) return [];
    const { serverUrl, user, company } = active.stored;
    const found: Stranded[] = [];
    for (const member of await readOwed(serverUrl, user.id)) {
      if (member.company.id === company?.id) continue;
      const replica = await replicaOf(serverUrl, member);
      found.push({ member, records: replica.records.getState() });
      replica.close();
    }
    return found.filter(({ records }) => records.pending.size > 0);
  });
}

/** The records stay on the device. */
export const hideStranded = (member: Member): Promise<void> =>
  setOwed(useSession.getState().serverUrl, member, false);

/** The user's records and queue stay on the device. */
export async function endSession(endedBecause: EndReason | null): Promise<void> {
  const ended = active;
  close(endedBecause);
  // The stored session goes last, so that an app which is killed meanwhile still knows whose queue it holds.
  await inSessionOrder(async () => {
    if (ended?.stored.company) {
      const { serverUrl, user, company } = ended.stored;
      const member = hasUnsent(ended) ? { user, company } : null;
      await rememberMember(serverUrl, user.email, member).catch(() => undefined);
      await noteUnsent(ended);
      if (endedBecause === 'deactivated') await setDeactivatedAddress(user.email).catch(() => undefined);
    }
    await removeSession();
    if (endedBecause === 'deactivated') await showLeftBehind().catch(() => undefined);
  });
}

function heed(session: ActiveSession, { status, detail: { code } }: ApiError): void {
  if (session !== active) return;
  if (code === 'user_deactivated') void endSession('deactivated');
  else if (status === 401) void endSession('expired');
  // Should this fail, the next refusal tries again.
  else if (COMPANY_IS_STALE.includes(code)) readProfile(session).catch(() => undefined);
}

export async function openSession(stored: StoredSession): Promise<void> {
  const { serverUrl, token, company } = stored;
  // Takes down the screens of the company before, with whatever of its records their forms hold.
  const before = active;
  if (before?.stored.company) {
    close(null, 'loading');
    await noteUnsent(before);
  }
  const replica = await replicaOf(serverUrl, stored).catch((error: unknown) => {
    close(null);
    throw error;
  });
  const backend = createHttpBackend({
    serverUrl,
    getToken: () => token,
    companyId: company?.id,
    onApiError: (error) => heed(session, error),
  });
  const session: ActiveSession = { stored, backend, replica };
  closeReplicas();
  active = session;
  showReplica(replica);
  showAccount(session, stored);
  requestPersistence();
}

/** Shows the change at once. Does nothing once that session has ended. The company must stay the same one. */
export async function changeAccount(session: ActiveSession, patch: Partial<StoredSession>): Promise<void> {
  const next = { ...session.stored, ...patch };
  if (session !== active || reusing(session.stored, next) === session.stored) return;
  showAccount(session, next);
  await inSessionOrder(async () => {
    if (session === active) await writeAccount(session.stored);
  });
}

/** The server has the account, so a device too full to remember it loses nothing. */
export async function takeProfile(session: ActiveSession, profile: Profile): Promise<void> {
  const { user, company, invitations, justJoined } = profile;
  if (isSameCompany(session.stored, profile)) {
    const { trackingConsent } = session.stored.user;
    const consentUnsent = session.stored.consentUnsent && user.trackingConsent !== trackingConsent;
    const shownUser = consentUnsent ? { ...user, trackingConsent } : user;
    const patch = { user: shownUser, company, invitations, consentUnsent };
    return changeAccount(session, patch).catch(() => undefined);
  }
  await inSessionOrder(async () => {
    if (session !== active) return;
    const moved = { ...session.stored, user, company, invitations, justJoined, consentUnsent: false };
    await writeAccount(moved).catch(() => undefined);
    if (session === active) await openSession(moved);
  });
}

/** Also delivers a tracking consent that was given or withdrawn offline. */
export async function readProfile(session: ActiveSession): Promise<void> {
  const before = session.stored;
  let profile = await session.backend.getAccount();
  // The consent was given to this company, and goes to no other.
  if (before.consentUnsent && isSameCompany(before, profile)) {
    profile = await session.backend.updateProfile({ trackingConsent: before.user.trackingConsent });
  }
  // A change made while this was on its way is the newer one.
  if (session.stored === before) await takeProfile(session, profile);
}

/** Takes up the stored session, now and whenever another tab changes it. */
export function followStoredSession(): Promise<void> {
  stopWatching ??= deviceStorage.watch((key) => {
    if (key === null || key === SESSION_KEY) void followStoredSession();
  });
  return inSessionOrder(async () => {
    try {
      const stored = await readSession();
      if (!stored) {
        close(useSession.getState().endedBecause);
        await showLeftBehind();
      } else if (stored.token === active?.stored.token && isSameCompany(stored, active.stored)) {
        showAccount(active, stored);
      } else await openSession(stored);
    } catch {
      // Unreadable storage must not hold the app at its splash screen. Signing in reports the fault.
      if (!active) close(null);
    }
  });
}
