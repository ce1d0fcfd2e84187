import type { Account, Company, NewCompany, ProfilePatch } from '@earthworks/shared';
import type { Backend } from '@/backend/backend';
import { defaultServerUrl } from '@/backend/default-server';
import { createHttpBackend } from '@/backend/http-backend';
import { parseServerUrl } from '@/backend/server-url';
import { readPreference, writePreference } from '@/storage/preferences';
import { writeSession } from '@/storage/stored-session';
import {
  activeSession,
  changeAccount,
  endSession,
  followStoredSession,
  inSessionOrder,
  openSession,
  type ActiveSession,
} from './active-session';
import { useSession } from './session-state';

export { currentMember, useMember, useSession, type Member } from './session-state';

const SERVER_PREFERENCE = 'server';

const signedOutBackend = (serverUrl: string): Backend =>
  createHttpBackend({ serverUrl, getToken: () => null });

export const backend = (): Backend =>
  activeSession()?.backend ?? signedOutBackend(useSession.getState().serverUrl);

/** Uses the device alone, and never fails. */
export async function restoreSession(): Promise<void> {
  const chosen = await readPreference(SERVER_PREFERENCE).catch(() => null);
  useSession.setState({ serverUrl: chosen ?? defaultServerUrl() });
  await followStoredSession();
}

/** False when `typed` is not an address. Moving to another server signs out. */
export async function setServerUrl(typed: string): Promise<boolean> {
  const serverUrl = parseServerUrl(typed);
  if (!serverUrl) return false;
  if (serverUrl === useSession.getState().serverUrl) return true;
  await writePreference(SERVER_PREFERENCE, serverUrl);
  if (activeSession()) await signOut();
  useSession.setState({ serverUrl });
  return true;
}

export const requestCode = (email: string): Promise<void> => backend().requestCode(email);

export async function signIn(email: string, code: string): Promise<void> {
  const { serverUrl } = useSession.getState();
  const reply = await signedOutBackend(serverUrl).verifyCode(email, code);
  const stored = { ...reply, serverUrl, consentUnsent: false };
  await inSessionOrder(async () => {
    await writeSession(stored);
    await openSession(stored);
  });
}

/** Does not wait for the server. Unsent records stay on the device for this user's next sign-in. */
export async function signOut(): Promise<void> {
  const session = activeSession();
  await endSession(null);
  session?.backend.signOut().catch(() => undefined);
}

// The server has the account, so a device too full to remember it loses nothing.
async function takeAccount(session: ActiveSession, { user, company }: Account): Promise<void> {
  const consentUnsent = session.stored.consentUnsent && !user.trackingConsent;
  const shownUser = consentUnsent ? { ...user, trackingConsent: true } : user;
  await changeAccount(session, { user: shownUser, company, consentUnsent }).catch(() => undefined);
}

async function changeOnServer(request: (server: Backend) => Promise<Account>): Promise<void> {
  const session = activeSession();
  const account = await request(backend());
  if (session) await takeAccount(session, account);
}

export const createCompany = (input: NewCompany): Promise<void> =>
  changeOnServer((server) => server.createCompany(input));

export const updateProfile = (patch: ProfilePatch): Promise<void> =>
  changeOnServer((server) => server.updateProfile(patch));

/** Also delivers a tracking consent that was given offline. */
export async function refreshAccount(): Promise<void> {
  const session = activeSession();
  if (!session) return;
  const before = session.stored;
  const account = await (before.consentUnsent
    ? session.backend.updateProfile({ trackingConsent: true })
    : session.backend.getAccount());
  // A change made while this was on its way is the newer one.
  if (session.stored === before) await takeAccount(session, account);
}

/** Takes in a company that the server has just returned. */
export function setCompany(company: Company): void {
  const session = activeSession();
  if (session?.stored.company?.id !== company.id) return;
  changeAccount(session, { company }).catch(() => undefined);
}

/** Works offline. The next sync tells the server. */
export async function acceptTrackingConsent(): Promise<void> {
  const session = activeSession();
  if (!session) return;
  const user = { ...session.stored.user, trackingConsent: true };
  await changeAccount(session, { user, consentUnsent: true });
}
