import type { Company, User } from '@earthworks/shared';
import { create } from 'zustand';
import { defaultServerUrl } from '@/backend/default-server';

export type EndReason = 'expired' | 'deactivated';

interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  serverUrl: string;
  user: User | null;
  company: Company | null;
  /** Why the server ended the last session. */
  endedBecause: EndReason | null;
}

export interface Member {
  user: User;
  company: Company;
}

export const useSession = create<SessionState>(() => ({
  status: 'loading',
  serverUrl: defaultServerUrl(),
  user: null,
  company: null,
  endedBecause: null,
}));

// It outlasts a sign-out, because screens render once more on their way out.
const useLastMember = create<{ member: Member | null }>(() => ({ member: null }));

useSession.subscribe(({ user, company }) => {
  const { member } = useLastMember.getState();
  const isChanged = user !== member?.user || company !== member.company;
  if (user && company && isChanged) useLastMember.setState({ member: { user, company } });
});

function memberOf({ member }: { member: Member | null }): Member {
  if (!member) throw new Error('No member of a company has signed in.');
  return member;
}

export const useMember = (): Member => useLastMember(memberOf);
export const currentMember = (): Member => memberOf(useLastMember.getState());
