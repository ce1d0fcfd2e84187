import { decode, encode } from '@/storage/format';
import { readPreference, writePreference } from '@/storage/preferences';
import type { Member } from './session-state';

// A deactivated person cannot sign in, yet must be able to read off what their phone had not sent.
// That takes who they were in which company, which the ended session no longer says.

const DEACTIVATED = 'deactivated';
const memberKey = (serverUrl: string, email: string): string => `unsent|${serverUrl}|${email}`;

/** Null for someone who leaves nothing unsent. */
export const rememberMember = (serverUrl: string, email: string, member: Member | null): Promise<void> =>
  writePreference(memberKey(serverUrl, email), member && encode(member));

/** Whose unsent records the sign-in screen lists. Only the server's word makes it anyone. */
export const setDeactivatedAddress = (email: string | null): Promise<void> =>
  writePreference(DEACTIVATED, email);

export async function readDeactivatedMember(serverUrl: string): Promise<Member | null> {
  const email = await readPreference(DEACTIVATED);
  return email ? decode<Member>(await readPreference(memberKey(serverUrl, email))) : null;
}
