import {
  emailSchema,
  type Company,
  type NewCompany,
  type Profile,
  type ProfilePatch,
} from '@earthworks/shared';
import type { Backend } from '@/backend/backend';
import { defaultServerUrl } from '@/backend/default-server';
import { ApiError } from '@/backend/errors';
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
  readProfile,
  showDeactivated,
  takeProfile,
} from './active-session';
import { forgetCodeRequest, rememberCodeRequest, restoreCodeRequest } from './code-request';
import { setDeactivatedAddress } from './left-behind';
import { useSession } from './session-state';
import { endTokenSoon, finishSignOuts } from './sign-outs';

export { hideStranded, readStranded, showDeactivated } from './active-session';
export { forgetCodeRequest, rememberCodeRequest } from './code-request';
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
  await Promise.all([followStoredSession(), restoreCodeRequest()]);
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

export async function requestCode(email: string): Promise<void> {
  await backend().requestCode(email);
  void finishSignOuts();
  await rememberCodeRequest(email);
}

export async function signIn(email: string, code: string): Promise<void> {
  const { serverUrl } = useSession.getState();
  const reply = await signedOutBackend(serverUrl)
    .verifyCode(email, code)
    .catch(async (error: unknown) => {
      const isDeactivated = error instanceof ApiError && error.detail.code === 'user_deactivated';
      if (isDeactivated) await showDeactivated(emailSchema.parse(email));
      throw error;
    });
  const stored = { ...reply, serverUrl, consentUnsent: false };
  await inSessionOrder(async () => {
    await writeSession(stored);
    await setDeactivatedAddress(null).catch(() => undefined);
    await openSession(stored);
  });
  forgetCodeRequest();
}

/** Does not wait for the server. Unsent records stay on the device for this user's next sign-in. */
export async function signOut(): Promise<void> {
  const session = activeSession();
  await Promise.all([endSession(null), session && endTokenSoon(session.stored)]);
}

async function changeOnServer(request: (server: Backend) => Promise<Profile>): Promise<void> {
  const session = activeSession();
  const profile = await request(backend());
  if (session) await takeProfile(session, profile);
}

export const createCompany = (input: NewCompany): Promise<void> =>
  changeOnServer((server) => server.createCompany(input));

export const updateProfile = (patch: ProfilePatch): Promise<void> =>
  changeOnServer((server) => server.updateProfile(patch));

export const acceptInvitation = (id: string): Promise<void> =>
  changeOnServer((server) => server.acceptInvitation(id));

export const leaveCompany = (): Promise<void> => changeOnServer((server) => server.leaveCompany());

export async function declineInvitation(id: string): Promise<void> {
  const session = activeSession();
  if (!session) return;
  await session.backend.declineInvitation(id).catch((error: unknown) => {
    // It has been withdrawn meanwhile, which comes to the same.
    if (!(error instanceof ApiError && error.status === 404)) throw error;
  });
  const invitations = session.stored.invitations?.filter((invitation) => invitation.id !== id);
  await changeAccount(session, { invitations }).catch(() => undefined);
}

export function acknowledgeCompany(): void {
  const session = activeSession();
  if (session) changeAccount(session, { justJoined: false }).catch(() => undefined);
}

export async function refreshAccount(): Promise<void> {
  const session = activeSession();
  if (session) await readProfile(session);
}

/** Takes in a company that the server has just returned. */
export function setCompany(company: Company): void {
  const session = activeSession();
  if (session?.stored.company?.id !== company.id) return;
  changeAccount(session, { company }).catch(() => undefined);
}

/** Works offline. The next sync tells the server. */
export async function setTrackingConsent(trackingConsent: boolean): Promise<void> {
  const session = activeSession();
  if (!session) return;
  const user = { ...session.stored.user, trackingConsent };
  await changeAccount(session, { user, consentUnsent: true });
}
