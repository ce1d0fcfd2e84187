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

// Someone who has moved sees only the new company's records, so what the old one never got must be pointed out.

const owedKey = (serverUrl: string, userId: string): string => `owed|${serverUrl}|${userId}`;

/** The user's places in companies for which this device had unsent records when their session closed. */
export async function readOwed(serverUrl: string, userId: string): Promise<Member[]> {
  return decode<{ members: Member[] }>(await readPreference(owedKey(serverUrl, userId)))?.members ?? [];
}

export async function setOwed(serverUrl: string, member: Member, isOwed: boolean): Promise<void> {
  const known = await readOwed(serverUrl, member.user.id);
  const others = known.filter(({ company }) => company.id !== member.company.id);
  if (!isOwed && others.length === known.length) return;
  const members = isOwed ? [...others, member] : others;
  await writePreference(owedKey(serverUrl, member.user.id), encode({ members }));
}
